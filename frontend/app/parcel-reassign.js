export default function ParcelReassignScreen() {
  return null;
}
