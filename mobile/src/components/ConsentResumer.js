export default function ConsentResumer() {
  return null;
}
