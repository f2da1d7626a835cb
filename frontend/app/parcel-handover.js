export default function ParcelHandoverScreen() {
  return null;
}
