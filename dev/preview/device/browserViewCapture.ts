import axios from 'axios';
import type { ViewCapture } from '../../../src/device/viewCapture';

/** A page cannot capture its own rendering, so this draws the view's photo again, cropped as `cover` crops it. */
export const browserViewCapture: ViewCapture = {
  async capturePixels(view, { width, height }) {
    const { src } = (view as unknown as HTMLElement).querySelector('img')!;
    const { data: blob } = await axios.get<Blob>(src, {
      responseType: 'blob',
      // A response cached for an <img> lacks the CORS headers.
      params: src.startsWith('http') ? { capture: true } : undefined,
    });
    const image = await createImageBitmap(blob);
    const scale = Math.max(width / image.width, height / image.height);
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.imageSmoothingQuality = 'high';
    context.translate(width / 2, height / 2);
    context.scale(scale, scale);
    context.drawImage(image, -image.width / 2, -image.height / 2);
    return context.getImageData(0, 0, width, height);
  },
  async captureImage(view) {
    const canvas = document.createElement('canvas');
    const pixels = await browserViewCapture.capturePixels(view, canvas);
    canvas.getContext('2d')!.putImageData(pixels as ImageData, 0, 0);
    return canvas.toDataURL('image/jpeg');
  },
};
