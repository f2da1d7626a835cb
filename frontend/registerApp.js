import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { DeviceContext } from '@/contexts/DeviceContext';
import { configureServices } from '@/services/setup';

/** Starts the app with the `deviceServices` that the entry point provides. */
export function registerApp(deviceServices) {
  configureServices(deviceServices);
  const routeContext = require.context('./app');

  registerRootComponent(() => (
    <DeviceContext value={deviceServices}>
      <ExpoRoot context={routeContext} />
    </DeviceContext>
  ));
}
