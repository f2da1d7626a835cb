export default function UnreadChatBanner() {
  return null;
}
