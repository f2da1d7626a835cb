import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToneContext } from '@/contexts/ToneContext';
import { goBack } from '@/services/navigation';
import styles from '@/styles/components/ui/Screen.styles';
import { SIZES } from '@/styles/theme';

import KeyboardSpacer from './KeyboardSpacer';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every screen: header, content, and a footer that stays above the keyboard.
 * The root layout applies the top and side insets; the bottom inset is applied here.
 */
export default function Screen({
  task = 'brand',
  title,
  subtitle,
  headerAction,
  onBack = goBack,
  footer,
  scroll,
  scrollViewRef,
  contentRef,
  centered,
  children,
}) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  const isTab = tabBarHeight !== undefined;
  const bottomOffset = tabBarHeight || insets.bottom;
  const sectionStyle = [styles.section, !isTab && styles.readableWidth];
  const contentStyle = [sectionStyle, centered && styles.centered];

  return (
    <ToneContext value={task}>
      <View style={[styles.screen, !tabBarHeight && { paddingBottom: insets.bottom }]}>
        {Boolean(title) && (
          <View style={sectionStyle}>
            <ScreenHeader title={title} subtitle={subtitle} action={headerAction} onBack={isTab ? undefined : onBack} />
          </View>
        )}
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={footerHeight + SIZES.touchTarget}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            <View ref={contentRef} collapsable={false} style={[contentStyle, styles.grow]}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[contentStyle, styles.fill]}>{children}</View>
        )}
        {Boolean(footer) && (
          <KeyboardStickyView enabled={Boolean(scroll)} offset={{ opened: bottomOffset }} style={styles.footer}>
            <View style={sectionStyle} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
              {footer}
            </View>
          </KeyboardStickyView>
        )}
        {!scroll && <KeyboardSpacer offset={bottomOffset} />}
      </View>
    </ToneContext>
  );
}
