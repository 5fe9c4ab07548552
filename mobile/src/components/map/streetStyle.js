export async function loadStreetStyle() {
  return null;
}
