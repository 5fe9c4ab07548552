export default function AlertToasts() {
  return null;
}
