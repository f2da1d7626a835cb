import { View } from 'react-native';

import { useTone } from '@/contexts/ToneContext';
import styles from '@/styles/components/ui/Halo.styles';
import { SIZES } from '@/styles/theme';
import { getInitials } from '@/utils/names';

import AppText from './AppText';
import Icon from './Icon';

const ICON_TO_DISC_RATIO = 0.58;

/** A large ringed disc that shows `icon`, or the initials of `name`. */
export default function Halo({ icon, name, tone, size = SIZES.tile }) {
  const { color, tint } = useTone(tone);

  return (
    <View aria-hidden style={[styles.ring, { backgroundColor: tint }]}>
      <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
        {icon ? (
          <Icon name={icon} size={Math.round(size * ICON_TO_DISC_RATIO)} color="onAccent" />
        ) : (
          <AppText variant="hero" color="onAccent" allowFontScaling={false}>
            {getInitials(name)}
          </AppText>
        )}
      </View>
    </View>
  );
}
