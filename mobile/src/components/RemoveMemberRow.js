export default function RemoveMemberRow() {
  return null;
}
