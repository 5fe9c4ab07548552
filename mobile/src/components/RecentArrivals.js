export default function RecentArrivals() {
  return null;
}
