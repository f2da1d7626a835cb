export default function ServicePausedOverlay() {
  return null;
}
