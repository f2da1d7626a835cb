export default function AccessScreen() {
  return null;
}
