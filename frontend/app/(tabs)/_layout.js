import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';

import TabBar from '@/components/navigation/TabBar';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { useFeatures } from '@/hooks/ui/useFeatures';
import { useIsTablet } from '@/hooks/ui/useIsTablet';

export default function TabsLayout() {
  const { t } = useTranslation();
  const { hasAccess, hasParcels, hasChat } = useFeatures();
  const isTablet = useIsTablet();
  const unreadCount = useUnreadCount();

  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} vertical={isTablet} />}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="index" options={{ title: t('tabs.home') }} />
      <Tabs.Protected guard={hasAccess}>
        <Tabs.Screen name="access" options={{ title: t('tabs.access') }} />
      </Tabs.Protected>
      <Tabs.Protected guard={hasParcels}>
        <Tabs.Screen name="parcels" options={{ title: t('tabs.parcels') }} />
      </Tabs.Protected>
      <Tabs.Protected guard={hasChat}>
        <Tabs.Screen name="chat" options={{ title: t('tabs.chat'), tabBarBadge: unreadCount }} />
      </Tabs.Protected>
      <Tabs.Protected guard={hasAccess}>
        <Tabs.Screen name="log" options={{ title: t('tabs.log') }} />
      </Tabs.Protected>
    </Tabs>
  );
}
