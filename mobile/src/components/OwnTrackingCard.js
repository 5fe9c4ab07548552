export default function OwnTrackingCard() {
  return null;
}
