import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {
  DownloadStatusError,
  type FileStore,
  type LocalFile,
} from '../../../src/device/files';
import { getDeviceSetting } from './deviceSettings';

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function createBrowserFormData({
  uri,
  name,
  type,
}: LocalFile): Promise<FormData> {
  const formData = new FormData();
  formData.append('file', new File([await readBlob(uri)], name, { type }));
  return formData;
}

/** Keeps files in IndexedDB. All are loaded at launch, because `getUri` is synchronous. */
export async function createBrowserFiles(): Promise<FileStore> {
  const storage = createAsyncStorage('preview-files');
  const urisByPath = new Map<string, string>();

  for (const path of await storage.getAllKeys()) {
    const dataUrl = await storage.getItem(path);
    urisByPath.set(path, URL.createObjectURL(await readBlob(dataUrl!)));
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    if (getDeviceSetting('storageFull')) {
      throw new Error('ENOSPC (No space left on device)');
    }
    await storage.setItem(path, await encodeDataUrl(blob));
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  function getUri(path: string): string {
    return urisByPath.get(path) ?? `blob:${location.origin}/${path}`;
  }

  return {
    getUri,
    copy: async (sourceUri, path) => writeFile(path, await readBlob(sourceUri)),
    async download(url, path, headers, postBody) {
      const { data, status } = await axios<Blob>(url, {
        method: postBody ? 'POST' : 'GET',
        data: postBody,
        headers,
        validateStatus: null,
        responseType: 'blob',
        // A response cached for an <img> lacks the CORS headers.
        params: { download: true },
      });
      if (status !== 200) {
        throw new DownloadStatusError(status);
      }
      await writeFile(path, data);
      return data.size;
    },
    async writeText(path, text) {
      const blob = new Blob([text]);
      await writeFile(path, blob);
      return blob.size;
    },
    readText: async path => (await readBlob(getUri(path))).text(),
    getFreeBytes: async () => (getDeviceSetting('storageFull') ? 0 : Infinity),
    async remove(path) {
      const paths = [...urisByPath.keys()].filter(
        candidate => candidate === path || candidate.startsWith(`${path}/`),
      );
      await storage.removeMany(paths);
      paths.forEach(removedPath => urisByPath.delete(removedPath));
    },
  };
}
