export const APP_LINK_PREFIX = 'woolgather://';

/** A shared link is the server's address, this, and the same path as in an app link. */
export const SHARED_LINK_PREFIX = '/open/';

/** The Android application id and the iOS bundle id. */
export const APP_ID = 'com.woolgather.app';
