import type { Photo } from '@woolgather/domain/media/records';
import type { LocalFile } from '../device/files';
import type { Api } from './api';

export type UploadedPhoto = Photo;

interface UploadOptions {
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

const PHOTO_TIMEOUT_MS = 120_000;

export function uploadPhoto(
  api: Api,
  file: LocalFile,
  { onProgress, signal }: UploadOptions = {},
): Promise<UploadedPhoto> {
  return api.request({
    url: '/media',
    method: 'POST',
    file,
    signal,
    onUploadProgress: onProgress,
    timeoutMs: PHOTO_TIMEOUT_MS,
  });
}
