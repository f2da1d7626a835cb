import * as appUpdates from './appUpdates';
import DatePicker from './DatePicker';
import * as photoFiles from './photoFiles';
import PhotoViewer from './PhotoViewer';
import * as pushService from './pushService';
import * as tokenStore from './tokenStore';
import * as webrtc from './webrtc';

export const deviceServices = {
  apiUrl: 'http://localhost',
  appUpdates,
  DatePicker,
  openSettings: jest.fn(),
  openURL: jest.fn(async () => {}),
  photoFiles,
  PhotoViewer,
  pushService,
  tokenStore,
  webrtc,
};
