import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import ServicePausedOverlay from '@/components/status/ServicePausedOverlay';
import UpdateBanner from '@/components/status/UpdateBanner';
import QueueBanner from '@/components/sync/QueueBanner';
import Column from '@/components/ui/Column';
import ToastHost from '@/components/ui/ToastHost';
import { useIsPaused } from '@/hooks/realtime/useIsPaused';
import { useRealtime } from '@/hooks/realtime/useRealtime';
import { useSync } from '@/hooks/sync/useSync';
import { useSessionStore } from '@/stores/sessionStore';
import styles from '@/styles/components/navigation/AppShell.styles';

import RootStack from './RootStack';

/** Runs the signed-in subscriptions and shows their banners above every screen. */
function SessionBanners() {
  useSync();
  useRealtime();

  return (
    <Column style={styles.banners}>
      {/* The gap after this empty view is a top margin that exists only while a banner shows. */}
      <View />
      <UpdateBanner />
      <QueueBanner />
    </Column>
  );
}

export default function AppShell() {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const isServicePaused = useIsPaused();

  return (
    <View style={styles.page}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        <View style={styles.fill}>
          <View aria-hidden={isSignedIn && isServicePaused} style={styles.fill}>
            {isSignedIn && <SessionBanners />}
            <RootStack isSignedIn={isSignedIn} />
          </View>
          {isSignedIn && <ServicePausedOverlay />}
        </View>
      </SafeAreaView>
      <ToastHost />
    </View>
  );
}
