import './coveredScreens.css';

import { registerApp } from '@/registerApp';

import * as pushService from '../fakePushService';
import { PREVIEW_PORT_OFFSET } from '../ports';
import { configureBarcodeDecoder } from './barcodeDecoder';
import * as appUpdates from './standIns/appUpdates';
import DatePicker from './standIns/DatePicker';
import { openSettings } from './standIns/openSettings';
import { openURL } from './standIns/openURL';
import * as photoFiles from './standIns/photoFiles';
import PhotoViewer from './standIns/PhotoViewer';
import * as tokenStore from './standIns/tokenStore';
import * as webrtc from './standIns/webrtc';

const apiUrl = `http://${window.location.hostname}:${Number(window.location.port) - PREVIEW_PORT_OFFSET}`;

configureBarcodeDecoder();
registerApp({
  apiUrl,
  appUpdates,
  DatePicker,
  openSettings,
  openURL,
  photoFiles,
  PhotoViewer,
  pushService,
  tokenStore,
  webrtc,
});
