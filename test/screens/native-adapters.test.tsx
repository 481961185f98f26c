import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
// The libraries look up their native modules on import, so this import comes first.
import { API_URL, nativeModules } from './support/native-modules';
import { nativeFiles } from '../../src/device/native/nativeFiles';
import { nativeMediaPicker } from '../../src/device/native/nativeMediaPicker';
import { createNativePlatformAuth } from '../../src/device/native/nativePlatformAuth';
import { NativeVideoPlayer } from '../../src/device/native/NativeVideoPlayer';
import { nativeWakeLock } from '../../src/device/native/nativeWakeLock';

const { ImagePicker, ReactNativeBlobUtil, RNAppAuth, RNPermissions } =
  nativeModules;

afterEach(() => {
  jest.clearAllMocks();
});

test('a denied camera permission is reported without opening the camera', async () => {
  RNPermissions.request.mockResolvedValue('blocked');

  expect(await nativeMediaPicker.pickPhotos('camera', 1)).toEqual({
    status: 'denied',
  });
  expect(ImagePicker.launchCamera).not.toHaveBeenCalled();
});

test('closing the library picker is a cancellation', async () => {
  ImagePicker.launchImageLibrary.mockImplementation((_options, callback) =>
    callback({ didCancel: true }),
  );

  expect(await nativeMediaPicker.pickPhotos('library', 10)).toEqual({
    status: 'cancelled',
  });
});

test.each([
  ['file:///cache/My%20hat.jpg', '/cache/My hat.jpg'],
  ['content://media/picker/7', 'content://media/picker/7'],
])('copying %s reads from %s', async (uri, expectedSource) => {
  await nativeFiles.copy(uri, 'drafts/1.jpg');

  expect(ReactNativeBlobUtil.cp).toHaveBeenCalledWith(
    expectedSource,
    '/documents/drafts/1.jpg',
    expect.any(Function),
  );
});

test('a stalled download is cancelled and fails', async () => {
  const outcome = nativeFiles
    .download('https://example.com/page.webp', 'page.webp')
    .catch(() => 'failed');

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toBe('failed');
  expect(ReactNativeBlobUtil.cancelRequest).toHaveBeenCalled();
});

test.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
])('the sign-in error "%s" is a cancellation', async message => {
  RNAppAuth.authorize.mockRejectedValue(new Error(message));

  expect(await createNativePlatformAuth(API_URL).authorize('nonce')).toBeNull();
});

test('any other sign-in error is rethrown', async () => {
  RNAppAuth.authorize.mockRejectedValue(new Error('State mismatch'));

  await expect(
    createNativePlatformAuth(API_URL).authorize('nonce'),
  ).rejects.toThrow('State mismatch');
});

test('the video player reports the native view’s buffering', () => {
  const handleBufferingChange = jest.fn();
  render(
    <NativeVideoPlayer
      uri={`${API_URL}/media/clip.mp4`}
      onBufferingChange={handleBufferingChange}
    />,
  );
  fireEvent(screen.UNSAFE_getByType('RCTVideo'), 'videoBuffer', {
    nativeEvent: { isBuffering: true },
  });

  expect(handleBufferingChange).toHaveBeenCalledWith(true);
});

test('the display stays on until its last holder releases it', () => {
  const { deactivate } = nativeModules.ReactNativeKCKeepAwake;
  const releaseFirst = nativeWakeLock.acquire();
  const releaseSecond = nativeWakeLock.acquire();

  releaseFirst();
  expect(deactivate).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivate).toHaveBeenCalledTimes(1);
});
