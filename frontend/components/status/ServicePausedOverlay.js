import { useIsPaused } from '@/hooks/realtime/useIsPaused';

import ServicePausedScreen from './ServicePausedScreen';

/** Covers the navigation stack, which stays mounted, so the guard returns to the same unsaved form. */
export default function ServicePausedOverlay() {
  return useIsPaused() ? <ServicePausedScreen /> : null;
}
