export default function PickupButton() {
  return null;
}
