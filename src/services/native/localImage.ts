import { File } from 'expo-file-system';
import type { LocalImage } from '../types';

export function createLocalImage(uri: string, mimeType: string): LocalImage {
  const name = uri.slice(uri.lastIndexOf('/') + 1);
  return { uri, uploadPart: { uri, name, type: mimeType } };
}

export async function deleteLocalImage(image: LocalImage): Promise<void> {
  const file = new File(image.uri);
  // The operating system can purge temporary files, and delete() throws on a missing one.
  if (file.exists) {
    file.delete();
  }
}
