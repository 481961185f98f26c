import { drawPicture } from '../../dev/seed/pictures/draw-picture.ts';
import { getBody, type ApiClient } from './api-client.ts';
import { buildProjectYarn, publishProject } from './project-fixtures.ts';

/** A striped cushion that covers the middle of a pale backdrop. */
export function drawCushion(colors: string[]) {
  return drawPicture({
    garment: 'cushion',
    texture: 'stockinette',
    motif: colors.length > 1 ? 'stripes' : 'solid',
    colors,
  });
}

export async function uploadCover(user: ApiClient, photo: Buffer) {
  return (
    await getBody(user.uploadFile('/media', photo, 'photo.jpg', 'image/jpeg'))
  ).url;
}

/** Publishes a project with one yarn for each of `colors`, and a cover that shows them. */
export async function publishDrawnProject(user: ApiClient, colors: string[]) {
  return publishProject(user, {
    photoUrls: [await uploadCover(user, await drawCushion(colors))],
    yarns: colors.map(colorHex => buildProjectYarn({ colorHex })),
  });
}
