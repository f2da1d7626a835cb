import { Stack } from 'expo-router';

import { useFeatures } from '@/hooks/ui/useFeatures';

export default function RootStack({ isSignedIn }) {
  const { hasScanner, hasAccess, hasParcels, hasChat, hasCalls, canReassignParcels } = useFeatures();

  return (
    <Stack screenOptions={{ headerShown: false }}>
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
