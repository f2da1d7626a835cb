import { openSettings, openURL } from 'expo-linking';

import * as appUpdates from './appUpdates';
import DatePicker from './DatePicker';
import * as photoFiles from './photoFiles';
import PhotoViewer from './PhotoViewer';
import * as pushService from './pushService';
import * as tokenStore from './tokenStore';
import * as webrtc from './webrtc';

export const deviceServices = {
  appUpdates,
  DatePicker,
  openSettings,
  openURL,
  photoFiles,
  PhotoViewer,
  pushService,
  tokenStore,
  webrtc,
};
