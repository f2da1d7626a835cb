import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/device';

import * as pushService from './fakePushService';
import { METRO_PORT_OFFSET } from './ports';

const [metroHost, metroPort] = Constants.expoConfig.hostUri.split(':');

registerApp({ ...deviceServices, pushService, apiUrl: `http://${metroHost}:${Number(metroPort) - METRO_PORT_OFFSET}` });
