/** Sent with every request and socket handshake. A test holds it to the version in package.json. */
export const APP_VERSION = '1.1.0';
