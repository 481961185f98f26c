import sharp from 'sharp';
import { getBody, type ApiClient } from './api-client.ts';

export function createImage({
  color = '#1F4E79',
  width = 96,
  height = 120,
} = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } });
}

/** A JPEG of one color. */
export function createPhoto(options = {}) {
  return createImage(options).jpeg().toBuffer();
}

export async function uploadPhoto(user: ApiClient, options = {}) {
  return getBody(
    user.uploadFile(
      '/media',
      await createPhoto(options),
      'photo.jpg',
      'image/jpeg',
    ),
  );
}

export function buildProjectYarn(fields = {}) {
  return {
    weight: 'worsted',
    colorHex: '#224F7A',
    fiber: { wool: 100 },
    yardsNeeded: 350,
    ...fields,
  };
}

/** A valid body for `POST /projects`. Uploads a photo unless `fields` has `photoUrls`. */
export async function buildProjectRequest(
  user: ApiClient,
  fields: Record<string, unknown> = {},
) {
  return {
    title: 'Harbor hat',
    difficulty: 'easy',
    needleMm: 4.5,
    yarns: [buildProjectYarn()],
    photoUrls: fields.photoUrls ?? [(await uploadPhoto(user)).url],
    ...fields,
  };
}

/** Returns the published project. A user can publish ten in an hour. */
export async function publishProject(
  user: ApiClient,
  fields: Record<string, unknown> = {},
) {
  return getBody(
    user.post('/projects', await buildProjectRequest(user, fields)),
  );
}
