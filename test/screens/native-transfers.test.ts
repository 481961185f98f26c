import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { MAX_CLIP_BYTES } from '@woolgather/domain/limits';
import { DeviceEventEmitter } from 'react-native';
// The libraries look up their native modules on import, so this import comes first.
import { API_URL, nativeModules } from './support/native-modules';
import { uploadNativeClip } from '../../src/device/native/nativeClipUpload';
import { nativeDocuments } from '../../src/device/native/nativeDocuments';
import { nativeFiles } from '../../src/device/native/nativeFiles';
import { createAxiosApi } from '../../src/services/axiosApi';
import { storedFiles } from './support/native-file-system';

const { Compressor, ReactNativeBlobUtil, RNDocumentPicker } = nativeModules;
const CANCELLATION = Object.assign(
  new Error('user canceled the document picker'),
  { code: 'OPERATION_CANCELED' },
);

afterEach(() => {
  jest.clearAllMocks();
  storedFiles.clear();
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

describe('a download', () => {
  function downloadPage(status) {
    storedFiles.set('/documents/page.webp', 'old');
    ReactNativeBlobUtil.fetchBlob.mockImplementationOnce(
      ({ path }, ...parameters) => {
        storedFiles.set(path, 'new');
        if (status) {
          Promise.resolve().then(() =>
            parameters.at(-1)(null, 'path', path, { status }),
          );
        }
      },
    );
    return nativeFiles
      .download(`${API_URL}/page.webp`, 'page.webp')
      .catch(error => error);
  }

  test('replaces the file', async () => {
    expect(await downloadPage(200)).toBe(3);
    expect([...storedFiles]).toEqual([['/documents/page.webp', 'new']]);
  });

  test('that is refused keeps the earlier file', async () => {
    expect(await downloadPage(404)).toMatchObject({ status: 404 });
    expect([...storedFiles]).toEqual([['/documents/page.webp', 'old']]);
  });

  test('that stalls is cancelled', async () => {
    const outcome = downloadPage();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await outcome).toMatchObject({ message: 'canceled' });
    expect(ReactNativeBlobUtil.cancelRequest).toHaveBeenCalled();
    expect([...storedFiles]).toEqual([['/documents/page.webp', 'old']]);
  });
});

describe('a clip’s upload', () => {
  const api = createAxiosApi({
    baseUrl: API_URL,
    uploadClip: uploadNativeClip,
    createFormData: () => new FormData(),
  });
  api.setCredentials({ accessToken: 'access', refreshToken: 'refresh' });

  function uploadClip(options = {}) {
    storedFiles.set('/cache/My clip.mov', 'original');
    const file = {
      uri: 'file:///cache/My%20clip.mov',
      name: 'clip.mov',
      type: 'video/quicktime',
    };
    return api.request({
      url: '/media',
      method: 'POST',
      params: { kind: 'clip' },
      file,
      ...options,
    });
  }

  /** Answers with what a server would parse from the request. */
  function echoUpload() {
    Compressor.upload.mockImplementationOnce(
      async (path, { url, headers, uuid }) => {
        DeviceEventEmitter.emit('uploadProgress', {
          uuid,
          data: { written: 1, total: 2 },
        });
        const form = await new Response(storedFiles.get(path), {
          headers,
        }).formData();
        const text = await form.get('file').text();
        return {
          status: 201,
          body: JSON.stringify({
            url,
            authorization: headers.Authorization,
            text,
          }),
        };
      },
    );
  }

  test('sends the file as a form with the token', async () => {
    echoUpload();

    expect(await uploadClip()).toEqual({
      url: `${API_URL}/media?kind=clip`,
      authorization: 'Bearer access',
      text: 'original',
    });
  });

  test('reports its progress', async () => {
    const onUploadProgress = jest.fn();
    echoUpload();
    await uploadClip({ onUploadProgress });

    expect(onUploadProgress).toHaveBeenCalledWith(0.5);
  });

  test('sends a temporary smaller copy of a clip over the size limit', async () => {
    ReactNativeBlobUtil.stat.mockImplementationOnce((_path, callback) =>
      callback(null, { size: MAX_CLIP_BYTES + 1 }),
    );
    Compressor.compress.mockImplementationOnce(async () => {
      storedFiles.set('/cache/small.mp4', 'compressed');
      return 'file:///cache/small.mp4';
    });
    echoUpload();

    expect(await uploadClip()).toMatchObject({ text: 'compressed' });
    expect([...storedFiles.keys()]).toEqual(['/cache/My clip.mov']);
  });

  test('fails with the server’s refusal', async () => {
    Compressor.upload.mockResolvedValueOnce({
      status: 400,
      body: '{"code":"invalid","message":"Too long"}',
    });

    await expect(uploadClip()).rejects.toMatchObject({
      failure: { status: 400, message: 'Too long' },
    });
  });

  test('fails as a network error when the connection is lost', async () => {
    Compressor.upload.mockRejectedValueOnce(new Error('Upload Failed'));

    await expect(uploadClip()).rejects.toMatchObject({
      failure: { code: 'network' },
    });
  });

  test('stops the native task when it is cancelled', async () => {
    const controller = new AbortController();
    Compressor.upload.mockImplementationOnce(
      () =>
        new Promise((_resolve, reject) => {
          Compressor.cancelUpload.mockImplementationOnce(() =>
            reject(new Error('Upload Failed')),
          );
          controller.abort();
        }),
    );

    await expect(
      uploadClip({ signal: controller.signal }),
    ).rejects.toMatchObject({ failure: { code: 'cancelled' } });
  });
});

describe('the document picker', () => {
  test('returns a local copy of a cloud file', async () => {
    RNDocumentPicker.pick.mockResolvedValue([
      { uri: 'content://drive/7', name: 'stash.csv', type: null, size: 9 },
    ]);
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/document' },
    ]);

    expect(await nativeDocuments.pickDocument()).toEqual({
      uri: 'file:///cache/document',
      name: 'stash.csv',
      type: 'application/octet-stream',
      byteCount: 9,
    });
  });

  test('fails if the file cannot be copied', async () => {
    RNDocumentPicker.pick.mockResolvedValue([{ uri: 'content://drive/7' }]);
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space' },
    ]);

    await expect(nativeDocuments.pickDocument()).rejects.toThrow('No space');
  });

  test('returns nothing when it is closed', async () => {
    RNDocumentPicker.pick.mockRejectedValue(CANCELLATION);

    expect(await nativeDocuments.pickDocument()).toBeNull();
  });
});

describe('saving an export', () => {
  const saveExport = () =>
    nativeDocuments.saveDocument({
      name: 'my stash.csv',
      type: 'text/csv',
      text: 'Crème',
    });

  test('hands the system a temporary file with the text', async () => {
    const savedTexts = [];
    RNDocumentPicker.writeDocuments.mockImplementation(
      async ({ sourceUris: [uri] }) => {
        savedTexts.push(storedFiles.get(decodeURI(uri.replace('file://', ''))));
        return [{ uri, error: null }];
      },
    );

    expect(await saveExport()).toBe(true);
    expect(savedTexts).toEqual(['Crème']);
    expect(storedFiles.size).toBe(0);
  });

  test('reports that the dialog was closed', async () => {
    RNDocumentPicker.writeDocuments.mockRejectedValue(CANCELLATION);

    expect(await saveExport()).toBe(false);
  });

  test('fails if the system could not write it', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: 'Read-only' }]);

    await expect(saveExport()).rejects.toThrow('Read-only');
  });
});
