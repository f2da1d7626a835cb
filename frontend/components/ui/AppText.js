import { Text } from 'react-native';

import { COLORS, TONES, TYPOGRAPHY } from '@/styles/theme';

export default function AppText({ variant = 'body', tone, color, align, style, ...textProps }) {
  return (
    <Text
      style={[
        TYPOGRAPHY[variant],
        color && { color: COLORS[color] },
        tone && { color: TONES[tone].color },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
