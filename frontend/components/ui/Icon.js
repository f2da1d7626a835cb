import Ionicons from '@expo/vector-icons/Ionicons';

import { COLORS, ICON_SIZES, TONES } from '@/styles/theme';

/** A decorative icon. `size` is a key of ICON_SIZES or a number of points. */
export default function Icon({ name, size = 'md', tone, color = 'text', style }) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={ICON_SIZES[size] ?? size}
      color={tone ? TONES[tone].color : COLORS[color]}
      style={style}
    />
  );
}
