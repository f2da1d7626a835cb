export default function InsideNowList() {
  return null;
}
