export default function SharingBanners() {
  return null;
}
