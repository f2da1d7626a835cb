import { router } from 'expo-router';

import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';

/** Opens the Call screen. `unitId` and `residentId` are optional and preselect the callee. */
export default function CallButton({ label, unitId, residentId, iconOnly }) {
  const Control = iconOnly ? IconButton : Button;

  return (
    <Control
      variant="tinted"
      tone="calls"
      icon="call"
      label={label}
      onPress={() => router.navigate({ pathname: '/call', params: { unitId, residentId } })}
    />
  );
}
