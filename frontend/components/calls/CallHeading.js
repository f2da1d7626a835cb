import { useTranslation } from 'react-i18next';

import AppText from '@/components/ui/AppText';
import Column from '@/components/ui/Column';
import Halo from '@/components/ui/Halo';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';

const LARGE_HALO_SIZE = 124;

/** Who is being called, and how, above the call's status in `children`. */
export default function CallHeading({ call, tone, children }) {
  const { t } = useTranslation('calls');
  const isShortWindow = useIsShortWindow();

  return (
    <Column align="center">
      <Halo name={call.residentName} tone={tone} size={isShortWindow ? undefined : LARGE_HALO_SIZE} />
      <Column gap="xs">
        <AppText role="heading" variant="title" align="center" numberOfLines={3}>
          {call.residentName}
        </AppText>
        <AppText variant="secondary" align="center">
          {t(`description.${call.channel}`, { unit: call.unitLabel })}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}
