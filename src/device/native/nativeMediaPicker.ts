import { Linking, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type CameraOptions,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import {
  MAX_CLIP_SECONDS,
  MAX_PHOTO_EDGE_PIXELS,
} from '@woolgather/domain/limits';
import type {
  LocalClip,
  MediaPicker,
  MediaSource,
  PickResult,
} from '../mediaPicker';

function convertAsset({ uri, fileName, type, duration }: Asset): LocalClip {
  if (!uri) {
    throw new Error('The image picker returned an asset without a uri');
  }
  // The server identifies the format from the bytes, so only the type's first half matters.
  return {
    uri,
    name: fileName ?? 'upload',
    type: type ?? (duration === undefined ? 'image/jpeg' : 'video/mp4'),
    durationSeconds: duration,
  };
}

async function pickMedia(
  source: MediaSource,
  options: CameraOptions & ImageLibraryOptions,
): Promise<PickResult<LocalClip>> {
  // On iOS the picker opens a black viewfinder instead of reporting a denial. Android's camera intent and both
  // systems' library pickers need no permission.
  if (source === 'camera' && Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission !== RESULTS.GRANTED) {
      return {
        status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
      };
    }
  }

  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets, errorCode, errorMessage } = await launchPicker({
    presentationStyle: source === 'camera' ? 'fullScreen' : 'pageSheet',
    ...options,
  });
  switch (errorCode) {
    case 'permission':
      return { status: 'denied' };
    case 'camera_unavailable':
      return { status: 'unavailable' };
    case 'others':
      throw new Error(`The image picker failed: ${errorMessage}`);
  }
  return assets?.length
    ? { status: 'picked', files: assets.map(convertAsset) }
    : { status: 'cancelled' };
}

export const nativeMediaPicker: MediaPicker = {
  pickPhotos: (source, maxCount, maxEdgePixels = MAX_PHOTO_EDGE_PIXELS) =>
    pickMedia(source, {
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: maxEdgePixels,
      maxHeight: maxEdgePixels,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    }),
  pickClip: source =>
    pickMedia(source, {
      mediaType: 'video',
      durationLimit: MAX_CLIP_SECONDS,
      // Otherwise iOS converts the clip first, with nothing on the screen.
      assetRepresentationMode: 'current',
      // Android 9 and earlier would need the storage permission.
      saveToPhotos: Platform.OS !== 'android' || Platform.Version > 28,
    }),
  openSettings: () => Linking.openSettings(),
};
