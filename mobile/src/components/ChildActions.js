export default function ChildActions() {
  return null;
}
