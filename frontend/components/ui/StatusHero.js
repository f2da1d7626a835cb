import { LinearGradient } from 'expo-linear-gradient';

import { useTone } from '@/contexts/ToneContext';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import styles from '@/styles/components/ui/StatusHero.styles';
import { SIZES } from '@/styles/theme';

import AppText from './AppText';
import Halo from './Halo';

const MAX_HERO_TITLE_LENGTH = 22;

/** States an outcome with colour, icon and word together, so that it reads from a distance. */
export default function StatusHero({ tone, icon, title, message, children }) {
  const { border, glow, faint } = useTone(tone);
  const isShortWindow = useIsShortWindow();

  return (
    <LinearGradient
      colors={[glow, faint]}
      style={[styles.hero, isShortWindow && styles.compact, { borderColor: border }]}
    >
      <Halo icon={icon} tone={tone} size={isShortWindow ? SIZES.button : SIZES.tile} />
      <AppText
        role="heading"
        aria-level={2}
        variant={title.length > MAX_HERO_TITLE_LENGTH ? 'title' : 'hero'}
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
