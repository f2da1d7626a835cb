export default function ParcelScreen() {
  return null;
}
