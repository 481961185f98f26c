import axios, {
  AxiosError,
  isAxiosError,
  isCancel,
  type AxiosAdapter,
} from 'axios';
import { APP_VERSION_HEADER } from '@woolgather/domain/app-version';
import type { ErrorBody } from '@woolgather/domain/errors';
import type { ClipUpload, UploadClip } from '../device/clipUpload';
import { DownloadStatusError, type LocalFile } from '../device/files';
import type { Api } from './api';
import { APP_VERSION } from './appVersion';
import { createAuthenticatedApi } from './authenticatedApi';
import {
  ApiError,
  CANCELLED_ERROR_CODE,
  NETWORK_ERROR_CODE,
  UNKNOWN_ERROR_CODE,
  type ApiFailure,
} from './errors';
import { serializeParams } from './queryParams';

const REQUEST_TIMEOUT_MS = 20_000;
// Enough for a 100 MB clip at 1 Mbit/s.
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

interface AxiosApiOptions {
  baseUrl: string;
  createFormData?: (file: LocalFile) => FormData | Promise<FormData>;
  /** Sends videos in place of `XMLHttpRequest`. */
  uploadClip?: UploadClip;
}

/** React Native streams the part from `file.uri`. */
function createNativeFormData({ uri, name, type }: LocalFile): FormData {
  const formData = new FormData();
  formData.append('file', { uri, name, type } as unknown as Blob);
  return formData;
}

function createClipAdapter(
  uploadClip: UploadClip,
  upload: Omit<ClipUpload, 'url' | 'headers'>,
): AxiosAdapter {
  return async config => {
    const headers = config.headers.toJSON(true) as Record<string, string>;
    const { status, body } = await uploadClip({
      ...upload,
      url: axios.getUri(config),
      headers,
    }).catch(error => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    });
    const response = {
      status,
      statusText: '',
      data: body,
      headers: {},
      config,
    };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(
        `The upload returned status ${status}`,
        undefined,
        config,
        undefined,
        response,
      );
    }
    return response;
  };
}

function describeFailure(error: unknown): ApiFailure {
  const message = String(error);
  if (!isAxiosError<ErrorBody | undefined>(error)) {
    return { code: UNKNOWN_ERROR_CODE, message };
  }
  const { response } = error;
  if (!response) {
    return {
      code: isCancel(error) ? CANCELLED_ERROR_CODE : NETWORK_ERROR_CODE,
      message,
    };
  }
  // A response without an error body came from a proxy or a captive portal, so its status means nothing.
  return response.data?.code
    ? { ...response.data, status: response.status }
    : { code: UNKNOWN_ERROR_CODE, message };
}

function throwDownloadFailure(error: unknown): never {
  const message = String(error);
  throw new ApiError(
    error instanceof DownloadStatusError
      ? { code: UNKNOWN_ERROR_CODE, message, status: error.status }
      : { code: NETWORK_ERROR_CODE, message },
  );
}

export function createAxiosApi({
  baseUrl,
  createFormData = createNativeFormData,
  uploadClip,
}: AxiosApiOptions): Api {
  const client = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    headers: { [APP_VERSION_HEADER]: APP_VERSION },
  });

  return createAuthenticatedApi(async (request, accessToken) => {
    const { url, method, params, body, file, signal, onUploadProgress } =
      request;
    if (request.download) {
      return request
        .download(baseUrl + url, { Authorization: `Bearer ${accessToken}` })
        .catch(throwDownloadFailure);
    }
    const jsonContentType = body === undefined ? false : 'application/json';
    try {
      const response = await client.request({
        url,
        method,
        signal,
        adapter:
          uploadClip && file?.type.startsWith('video/')
            ? createClipAdapter(uploadClip, {
                file,
                signal,
                onProgress: onUploadProgress,
              })
            : undefined,
        params: serializeParams(params),
        data: file ? await createFormData(file) : body,
        timeout:
          request.timeoutMs ?? (file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Content-Type': file ? 'multipart/form-data' : jsonContentType,
        },
        onUploadProgress:
          onUploadProgress &&
          (({ progress = 0 }) => onUploadProgress(Math.min(progress, 1))),
      });
      return response.data;
    } catch (error) {
      throw new ApiError(describeFailure(error));
    }
  });
}
