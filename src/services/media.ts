import type { Photo } from '@woolgather/domain/media/records';
import type { LocalFile } from '../device/files';
import type { Api, ApiRequest } from './api';

export type UploadOptions = Partial<Omit<ApiRequest, 'file' | 'body'>>;

const PHOTO_TIMEOUT_MS = 120_000;

/** Sends `file` once, by default as a photo to `POST /media`. `uploadFile` adds progress, retries and cancelling. */
export function sendFile<Result = Photo>(
  api: Api,
  file: LocalFile,
  options: UploadOptions = {},
): Promise<Result> {
  return api.request({
    url: '/media',
    method: 'POST',
    params: options.url ? undefined : { kind: 'photo' },
    timeoutMs: file.type.startsWith('image/') ? PHOTO_TIMEOUT_MS : undefined,
    ...options,
    file,
  });
}
