export default function ChatThreadScreen() {
  return null;
}
