import { LinearGradient } from 'expo-linear-gradient';

import { useTone } from '@/contexts/ToneContext';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import styles from '@/styles/components/ui/StatusHero.styles';
import { SIZES } from '@/styles/theme';

import AppText from './AppText';
import Halo from './Halo';

const MAX_HERO_TITLE_LENGTH = 22;

function getMetrics({ isShortWindow, isTablet }) {
  if (isShortWindow) return { haloSize: SIZES.button, titleVariant: 'hero' };
  if (isTablet) return { haloSize: SIZES.logo, titleVariant: 'display' };
  return { haloSize: SIZES.tile, titleVariant: 'hero' };
}

/** States an outcome with colour, icon and word together. With `fill` it grows into the screen's spare height. */
export default function StatusHero({ tone, icon, title, message, fill, children }) {
  const { border, glow, faint } = useTone(tone);
  const isShortWindow = useIsShortWindow();
  const isTablet = useIsTablet();
  const { haloSize, titleVariant } = getMetrics({ isShortWindow, isTablet });

  return (
    <LinearGradient
      colors={[glow, faint]}
      style={[styles.hero, isShortWindow && styles.compact, fill && styles.fill, { borderColor: border }]}
    >
      <Halo icon={icon} tone={tone} size={haloSize} />
      <AppText
        role="heading"
        aria-level={2}
        variant={title.length > MAX_HERO_TITLE_LENGTH ? 'title' : titleVariant}
        style={styles.text}
      >
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSoft" style={styles.text}>
          {message}
        </AppText>
      )}
      {children}
    </LinearGradient>
  );
}
