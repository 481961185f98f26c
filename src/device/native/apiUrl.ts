import Config from 'react-native-config';

/** The server's address as compiled into this build, without a trailing slash. */
export function getApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set in this build’s file under config/');
  }
  return Config.API_URL.replace(/\/$/, '');
}
