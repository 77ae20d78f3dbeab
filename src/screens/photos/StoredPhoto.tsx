import Expand from 'lucide-react-native/icons/expand';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import {
  useRemovePhotoMutation,
  useSetMainPhotoMutation,
} from '../../api/ownProfileApi';
import type { SignedPhoto } from '../../api/schema.generated';
import ConfirmDialog from '../../components/ConfirmDialog';
import ImageViewer from '../../components/ImageViewer';
import { getPhotoImage } from '../../components/MemberPhoto';
import MenuSheet from '../../components/MenuSheet';
import { useActor } from '../../hooks/useActor';
import { showErrorToast } from '../../utils/toast';
import { useOwnerWording } from '../profile/useOwnerWording';
import PhotoSlot from './PhotoSlot';

type Props = { photo: SignedPhoto; index: number };

/** A stored photo with its menu: view, make main, remove. */
export default function StoredPhoto({ photo, index }: Props) {
  const { t } = useTranslation();
  const wording = useOwnerWording();
  const { actorQuery, profile } = useActor();
  const photoArguments = { ...actorQuery, photoId: photo.id };
  const [setMainPhoto, mainPhotoRequest] = useSetMainPhotoMutation();
  const [removePhoto, removalRequest] = useRemovePhotoMutation();
  const [overlay, setOverlay] = useState<'menu' | 'viewer' | 'removal'>();
  const closeOverlay = () => setOverlay(undefined);

  async function makePhotoMain() {
    const { error } = await setMainPhoto(photoArguments);
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  function openRemovalDialog() {
    removalRequest.reset();
    setOverlay('removal');
  }

  const mainItem = {
    icon: Star,
    label: t('photos.menu.makeMain'),
    description: t('photos.menu.makeMainDescription'),
    onPress: makePhotoMain,
  };
  const otherItems = [
    {
      icon: Expand,
      label: t('photos.menu.view'),
      onPress: () => setOverlay('viewer'),
    },
    {
      icon: Trash,
      label: t('photos.menu.remove'),
      isDestructive: true,
      onPress: openRemovalDialog,
    },
  ];

  return (
    <>
      <PhotoSlot
        photo={photo}
        index={index}
        isBusy={mainPhotoRequest.isLoading}
        onPress={() => setOverlay('menu')}
      />
      <MenuSheet
        isOpen={overlay === 'menu'}
        items={index === 0 ? otherItems : [mainItem, ...otherItems]}
        onClose={closeOverlay}
      />
      {overlay === 'viewer' && (
        <ImageViewer
          images={profile.photos.map(item => getPhotoImage(item, 'full'))}
          initialIndex={index}
          onClose={closeOverlay}
        />
      )}
      <ConfirmDialog
        isOpen={overlay === 'removal'}
        icon={Trash}
        title={t('photos.removal.title')}
        message={t('photos.removal.message', wording)}
        confirmLabel={t('common.remove')}
        confirmVariant="destructive"
        isBusy={removalRequest.isLoading}
        error={removalRequest.error && getErrorMessage(removalRequest.error)}
        onConfirm={() => removePhoto(photoArguments)}
        onClose={closeOverlay}
      />
    </>
  );
}
