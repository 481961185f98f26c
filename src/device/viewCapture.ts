import type { Pixels } from '@woolgather/domain/color/pixels';
import type { View } from 'react-native';

export interface ViewCapture {
  /** Reads what `view` shows, scaled to about `size` in pixels. On Android `view` needs `collapsable={false}`. */
  capturePixels(
    view: View,
    size: Pick<Pixels, 'width' | 'height'>,
  ): Promise<Pixels>;
  /** Resolves to what `view` shows, as a data URI of a JPEG. */
  captureImage(view: View): Promise<string>;
}
