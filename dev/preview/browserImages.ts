import type { LocalImage } from '../../src/services/types';

export function createLocalImage(file: File): LocalImage {
  return { uri: URL.createObjectURL(file), uploadPart: file };
}

export function pickImage(): Promise<LocalImage | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createLocalImage(file) : null);
    });
    input.click();
  });
}
