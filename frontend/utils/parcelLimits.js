export const MAX_COURIER_LENGTH = 120;
export const MAX_TRACKING_LENGTH = 64;
export const MIN_PACKAGE_COUNT = 1;
export const MAX_PACKAGE_COUNT = 99;
export const MIN_REASON_LENGTH = 5;
export const MAX_REASON_LENGTH = 500;
