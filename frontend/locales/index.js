import enAccess from './en/access.json';
import enAuth from './en/auth.json';
import enCalls from './en/calls.json';
import enChat from './en/chat.json';
import enCommon from './en/common.json';
import enErrors from './en/errors.json';
import enHome from './en/home.json';
import enLog from './en/log.json';
import enParcels from './en/parcels.json';
import enPhotos from './en/photos.json';
import enProfile from './en/profile.json';
import enRecords from './en/records.json';
import enScanner from './en/scanner.json';
import enStatus from './en/status.json';
import enSync from './en/sync.json';
import enUpdates from './en/updates.json';
import esAccess from './es/access.json';
import esAuth from './es/auth.json';
import esCalls from './es/calls.json';
import esChat from './es/chat.json';
import esCommon from './es/common.json';
import esErrors from './es/errors.json';
import esHome from './es/home.json';
import esLog from './es/log.json';
import esParcels from './es/parcels.json';
import esPhotos from './es/photos.json';
import esProfile from './es/profile.json';
import esRecords from './es/records.json';
import esScanner from './es/scanner.json';
import esStatus from './es/status.json';
import esSync from './es/sync.json';
import esUpdates from './es/updates.json';

export const resources = {
  en: {
    access: enAccess,
    auth: enAuth,
    calls: enCalls,
    chat: enChat,
    common: enCommon,
    errors: enErrors,
    home: enHome,
    log: enLog,
    parcels: enParcels,
    photos: enPhotos,
    profile: enProfile,
    records: enRecords,
    scanner: enScanner,
    status: enStatus,
    sync: enSync,
    updates: enUpdates,
  },
  es: {
    access: esAccess,
    auth: esAuth,
    calls: esCalls,
    chat: esChat,
    common: esCommon,
    errors: esErrors,
    home: esHome,
    log: esLog,
    parcels: esParcels,
    photos: esPhotos,
    profile: esProfile,
    records: esRecords,
    scanner: esScanner,
    status: esStatus,
    sync: esSync,
    updates: esUpdates,
  },
};
