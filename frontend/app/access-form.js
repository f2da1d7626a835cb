export default function AccessFormScreen() {
  return null;
}
