import type Svg from 'react-native-svg';
import {withTimeout} from '../withTimeout';

export interface ImageSharing {
  /** Resolves once the image is handed over, not when the user has finished with it. */
  share(image: Svg, fileName: string): Promise<void>;
}

const PATIENCE_MS = 5000;

/** The image as a base64 PNG. It must be laid out, and even then may never answer. */
export async function pngOf(
  image: Svg,
  size?: {width: number; height: number},
): Promise<string> {
  const png = await withTimeout(
    new Promise<string>(resolve => image.toDataURL(resolve, size)),
    PATIENCE_MS,
  );
  if (!png) {
    throw new Error('The image could not be drawn');
  }
  return png.replace(/\s/g, '');
}
