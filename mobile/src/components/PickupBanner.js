export default function PickupBanner() {
  return null;
}
