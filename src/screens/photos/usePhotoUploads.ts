import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import type { QueryError } from '../../api/errors';
import { useUploadPhotoMutation } from '../../api/ownProfileApi';
import { useActorQuery } from '../../hooks/useActor';
import { useLocalImageCleanup } from '../../hooks/useLocalImageCleanup';
import type { LocalImage } from '../../services/types';

export type PhotoUpload = {
  clientId: string;
  image: LocalImage;
  /** From 0 to 1. */
  progress: number;
  error?: QueryError;
};

type PhotoUploads = {
  /** The uploads that are in progress or have failed. */
  uploads: PhotoUpload[];
  startUpload(image: LocalImage): void;
  sendUpload(upload: PhotoUpload): void;
  removeUpload(upload: PhotoUpload): void;
};

export function usePhotoUploads(): PhotoUploads {
  const actorQuery = useActorQuery();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  useLocalImageCleanup(uploads.map(upload => upload.image));

  function updateUpload(
    { clientId }: PhotoUpload,
    changes: Partial<PhotoUpload>,
  ) {
    setUploads(items =>
      items.map(item =>
        item.clientId === clientId ? { ...item, ...changes } : item,
      ),
    );
  }

  function removeUpload({ clientId }: PhotoUpload) {
    setUploads(items => items.filter(item => item.clientId !== clientId));
  }

  async function sendUpload(upload: PhotoUpload) {
    updateUpload(upload, { progress: 0, error: undefined });
    const { error } = await uploadPhoto({
      ...actorQuery,
      clientId: upload.clientId,
      photo: upload.image,
      onProgress: progress => updateUpload(upload, { progress }),
    });
    if (error) {
      updateUpload(upload, { error });
    } else {
      removeUpload(upload);
    }
  }

  function startUpload(image: LocalImage) {
    const upload = { clientId: nanoid(), image, progress: 0 };
    setUploads(items => [...items, upload]);
    sendUpload(upload);
  }

  return { uploads, startUpload, sendUpload, removeUpload };
}
