export default function ClaimOutcomes() {
  return null;
}
