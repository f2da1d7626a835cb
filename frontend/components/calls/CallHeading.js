import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Column from '@/components/ui/Column';
import Halo from '@/components/ui/Halo';
import { useTone } from '@/contexts/ToneContext';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import styles from '@/styles/components/calls/CallHeading.styles';

const LARGE_HALO_SIZE = 124;

/** Who is being called, and how, above the call's status in `children`. */
export default function CallHeading({ call, tone, children }) {
  const { t } = useTranslation('calls');
  const { tint } = useTone(tone);
  const isShortWindow = useIsShortWindow();

  return (
    <Column align="center">
      {isShortWindow ? (
        <Halo name={call.residentName} tone={tone} />
      ) : (
        <View style={[styles.outerRing, { backgroundColor: tint }]}>
          <Halo name={call.residentName} tone={tone} size={LARGE_HALO_SIZE} />
        </View>
      )}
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
