import { decode as decodeJpeg } from 'jpeg-js';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../viewCapture';

// Hermes has it, but React Native's types omit it.
declare function atob(base64: string): string;

export const nativeViewCapture: ViewCapture = {
  async capturePixels(view, { width, height }) {
    // iOS takes the size in points, and Android in pixels.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    // Only Android can return raw pixels.
    const base64 = await captureRef(view, {
      format: 'jpg',
      quality: 0.95,
      result: 'base64',
      width: Math.round(width / scale),
      height: Math.round(height / scale),
    });
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    return decodeJpeg(bytes, { useTArray: true });
  },
  captureImage: view =>
    captureRef(view, { format: 'jpg', quality: 0.9, result: 'data-uri' }),
};
