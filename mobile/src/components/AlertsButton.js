export default function AlertsButton() {
  return null;
}
