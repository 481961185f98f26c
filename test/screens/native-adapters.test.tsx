import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { encode as encodeJpeg } from 'jpeg-js';
import { Linking, PixelRatio, Text } from 'react-native';
// The libraries look up their native modules on import, so this import comes first.
import { API_URL, nativeModules } from './support/native-modules';
import { nativeIncomingLinks } from '../../src/device/native/nativeIncomingLinks';
import { nativeMediaPicker } from '../../src/device/native/nativeMediaPicker';
import { NativePager } from '../../src/device/native/NativePager';
import { createNativePlatformAuth } from '../../src/device/native/nativePlatformAuth';
import { nativeSharing } from '../../src/device/native/nativeSharing';
import { NativeVideoPlayer } from '../../src/device/native/NativeVideoPlayer';
import { nativeWakeLock } from '../../src/device/native/nativeWakeLock';
import { nativeViewCapture } from '../../src/device/native/nativeViewCapture';

const { ImagePicker, RNAppAuth, RNPermissions, RNShare, RNViewShot } =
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

test('a phone without a camera is reported', async () => {
  RNPermissions.request.mockResolvedValue('granted');
  ImagePicker.launchCamera.mockImplementation((_options, callback) =>
    callback({ errorCode: 'camera_unavailable' }),
  );

  expect(await nativeMediaPicker.pickClip('camera')).toEqual({
    status: 'unavailable',
  });
});

test('a clip is taken as it is, and a recording is also saved to the library', async () => {
  RNPermissions.request.mockResolvedValue('granted');
  ImagePicker.launchCamera.mockImplementation((_options, callback) =>
    callback({ assets: [{ uri: 'file:///clip.mov', duration: 12 }] }),
  );

  expect(await nativeMediaPicker.pickClip('camera')).toMatchObject({
    files: [
      { uri: 'file:///clip.mov', type: 'video/mp4', durationSeconds: 12 },
    ],
  });
  expect(ImagePicker.launchCamera.mock.lastCall[0]).toMatchObject({
    assetRepresentationMode: 'current',
    saveToPhotos: true,
  });
});

test('a capture has the requested size in pixels', async () => {
  RNViewShot.captureRef.mockImplementation(async (_view, options) => {
    const [width, height] = [options.width, options.height].map(
      points => points * PixelRatio.get(),
    );
    return encodeJpeg({
      width,
      height,
      data: new Uint8Array(width * height * 4).fill(200),
    }).data.toString('base64');
  });
  const { width, height, data } = await nativeViewCapture.capturePixels(1, {
    width: 108,
    height: 144,
  });

  expect([width, height, data[0]]).toEqual([108, 144, 200]);
});

test('closing the share sheet is no failure', async () => {
  RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  await expect(
    nativeSharing.shareLink({ title: 'Harbor hat', url: API_URL }),
  ).resolves.toBeUndefined();
});

test('a link that arrives while the app runs is passed on', () => {
  const handleUrl = jest.fn();
  nativeIncomingLinks.subscribe(handleUrl);
  Linking.addEventListener.mock.lastCall[1]({ url: 'woolgather://stash' });

  expect(handleUrl).toHaveBeenCalledWith('woolgather://stash');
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

test.each([
  [false, 1],
  [true, 0],
])(
  'losing the audio focus with paused=%s interrupts %i times',
  (paused, count) => {
    const handleInterrupt = jest.fn();
    render(
      <NativeVideoPlayer
        uri={`${API_URL}/media/clip.mp4`}
        paused={paused}
        onInterrupt={handleInterrupt}
      />,
    );
    fireEvent(screen.UNSAFE_getByType('RCTVideo'), 'audioFocusChanged', {
      nativeEvent: { hasAudioFocus: false },
    });

    expect(handleInterrupt).toHaveBeenCalledTimes(count);
  },
);

test('a page that is added during a swipe waits for its end', () => {
  const renderPager = names => (
    <NativePager>
      {names.map(name => (
        <Text key={name}>{name}</Text>
      ))}
    </NativePager>
  );
  const emitScrollState = pageScrollState =>
    fireEvent(
      screen.UNSAFE_getByType('RNCViewPager'),
      'pageScrollStateChanged',
      { nativeEvent: { pageScrollState } },
    );
  render(renderPager(['first']));

  emitScrollState('dragging');
  screen.rerender(renderPager(['first', 'second']));
  emitScrollState('settling');
  expect(screen.queryByText('second')).toBeNull();
  emitScrollState('idle');
  expect(screen.getByText('second')).toBeOnTheScreen();
});
