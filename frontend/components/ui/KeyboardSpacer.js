import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/** Grows with the keyboard. `offset` is the distance from the spacer to the bottom of the window. */
export default function KeyboardSpacer({ offset }) {
  // The library reports the height as a negative translation.
  const { height: translation } = useReanimatedKeyboardAnimation();
  const animatedStyle = useAnimatedStyle(() => ({ height: Math.max(-translation.value - offset, 0) }));

  return <Animated.View style={animatedStyle} />;
}
