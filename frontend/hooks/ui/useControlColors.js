import { useContext } from 'react';

import { ToneContext } from '@/contexts/ToneContext';
import { COLORS, SIZES, TONES } from '@/styles/theme';

/**
 * Returns the `surfaceStyle` of a control, and the `contentProps` that colour an AppText or Icon on it.
 *
 * @param {'filled' | 'tinted' | 'outline'} variant
 * @param {string} [toneName] A key of TONES. Defaults to the screen's task.
 */
export function useControlColors(variant, toneName) {
  const taskToneName = useContext(ToneContext);
  const tone = toneName ?? taskToneName;

  if (variant === 'filled') {
    return { surfaceStyle: { backgroundColor: TONES[tone].color }, contentProps: { color: 'onAccent' } };
  }
  if (variant === 'tinted') {
    return { surfaceStyle: { backgroundColor: TONES[tone].tint }, contentProps: { tone } };
  }
  return { surfaceStyle: { borderWidth: SIZES.border, borderColor: COLORS.inputBorder }, contentProps: {} };
}
