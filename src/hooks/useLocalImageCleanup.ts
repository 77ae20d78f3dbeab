import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../services/ServicesContext';
import type { LocalImage } from '../services/types';

/** Deletes an image's temporary file once it leaves `images`, or the calling component unmounts. */
export function useLocalImageCleanup(images: LocalImage[]): void {
  const { deleteLocalImage } = useServices();
  const previousImagesRef = useRef<LocalImage[]>([]);

  const deleteImagesExcept = useEffectEvent((retainedImages: LocalImage[]) => {
    for (const image of previousImagesRef.current) {
      if (!retainedImages.includes(image)) {
        deleteLocalImage(image);
      }
    }
    previousImagesRef.current = retainedImages;
  });

  useEffect(() => deleteImagesExcept(images), [images]);
  useEffect(() => () => deleteImagesExcept([]), []);
}
