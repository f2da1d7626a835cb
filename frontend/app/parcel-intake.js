export default function ParcelIntakeScreen() {
  return null;
}
