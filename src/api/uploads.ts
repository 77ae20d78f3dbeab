import type { LocalImage } from '../services/types';
import type { HttpRequest } from './httpClient';

export type UploadOptions = Pick<HttpRequest, 'onProgress'>;

/** Returns a multipart body with one file for each entry of `imagesByFieldName`. */
export function createImageForm(
  imagesByFieldName: Record<string, LocalImage>,
): FormData {
  const form = new FormData();
  for (const [fieldName, image] of Object.entries(imagesByFieldName)) {
    form.append(fieldName, image.uploadPart);
  }
  return form;
}
