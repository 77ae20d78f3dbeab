import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker, LocalImage } from '../types';
import { createLocalImage } from './localImage';

const MAX_DIMENSION_PIXELS = 2048;

async function pickImage(): Promise<LocalImage | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_DIMENSION_PIXELS,
    maxHeight: MAX_DIMENSION_PIXELS,
    // A quality below 1 makes iOS re-encode HEIC data, which the library labels as JPEG.
    quality: 0.9,
  });
  if (response.didCancel) {
    return null;
  }

  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new Error(
      `launchImageLibrary returned no image: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
    );
  }
  // Android's multipart encoder requires a MIME type; the server detects the format by content.
  return createLocalImage(asset.uri, asset.type ?? 'application/octet-stream');
}

export const imagePicker: ImagePicker = { pickImage };
