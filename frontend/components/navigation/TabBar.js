import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Keyboard, View } from 'react-native';

import styles from '@/styles/components/navigation/TabBar.styles';
import { SPACING } from '@/styles/theme';

import TabButton from './TabButton';

const APPEARANCE_BY_ROUTE = {
  index: { icon: 'home', tone: 'brand' },
  access: { icon: 'log-in', tone: 'access' },
  parcels: { icon: 'cube', tone: 'parcels' },
  chat: { icon: 'chatbubbles', tone: 'chat' },
  log: { icon: 'time', tone: 'log' },
};

/** The floating tab bar of a phone or, when `vertical`, the side rail of a tablet. */
export default function TabBar({ state, descriptors, navigation, insets, vertical }) {
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

  function openTab(routeName) {
    // Android keeps an open keyboard on screen when the reader field takes the focus.
    Keyboard.dismiss();
    navigation.navigate(routeName);
  }

  return (
    <View
      style={[vertical ? styles.railMargin : styles.barMargin, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
      onLayout={(event) => setTabBarHeight(vertical ? 0 : event.nativeEvent.layout.height)}
    >
      <View role="tablist" style={[styles.surface, vertical ? styles.rail : styles.bar]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            {...APPEARANCE_BY_ROUTE[route.name]}
            label={descriptors[route.key].options.title}
            unreadCount={descriptors[route.key].options.tabBarBadge}
            selected={index === state.index}
            onPress={() => openTab(route.name)}
          />
        ))}
      </View>
    </View>
  );
}
