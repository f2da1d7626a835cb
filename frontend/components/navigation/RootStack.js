import { Stack } from 'expo-router';
import { Dimensions } from 'react-native';

import { useFeatures } from '@/hooks/ui/useFeatures';

const MIN_TABLET_SIDE = 600;

/** In landscape a phone leaves its lists no height. */
function getOrientation() {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < MIN_TABLET_SIDE ? 'portrait_up' : undefined;
}

export default function RootStack({ isSignedIn }) {
  const { hasScanner, hasAccess, hasParcels, hasChat, hasCalls, canReassignParcels } = useFeatures();

  return (
    <Stack screenOptions={{ headerShown: false, orientation: getOrientation() }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="profile" />
        <Stack.Screen name="queue" />
        <Stack.Protected guard={hasScanner}>
          {/* A transition would delay the answer to a scan. */}
          <Stack.Screen name="scan-result" options={{ animation: 'none' }} />
        </Stack.Protected>
        <Stack.Protected guard={hasAccess}>
          <Stack.Screen name="access-form" />
          <Stack.Screen name="visits/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={hasParcels}>
          <Stack.Screen name="parcel-intake" />
          <Stack.Screen name="parcel-handover" />
          <Stack.Screen name="parcels/[id]" />
          <Stack.Protected guard={canReassignParcels}>
            <Stack.Screen name="parcel-reassign" />
          </Stack.Protected>
        </Stack.Protected>
        <Stack.Protected guard={hasChat}>
          <Stack.Screen name="chat/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={hasCalls}>
          <Stack.Screen name="call" />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
