import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnVerification } from '../../api/schema.generated';
import type { DocumentType } from '../../api/verificationApi';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLocalImageCleanup } from '../../hooks/useLocalImageCleanup';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../services/ServicesContext';
import type { LocalImage } from '../../services/types';
import LeaveConfirmation from '../shared/LeaveConfirmation';
import CameraCapture from './CameraCapture';
import CameraUnavailableView from './CameraUnavailableView';
import CaptureReview from './CaptureReview';
import SubmissionForm, { type DocumentImages } from './SubmissionForm';

type Props = { verification: OwnVerification };

/** Holds the captured images, and switches between the form, the camera and the review of a capture. */
export default function SubmissionFlow({ verification }: Props) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const cameraPermission = usePermission('camera');
  const [images, setImages] = useState<DocumentImages>({});
  const [capture, setCapture] = useState<{
    type: DocumentType;
    image?: LocalImage;
  }>();
  const localImages = [images.idImage, images.selfie, capture?.image].filter(
    image => image !== undefined,
  );
  const closeCamera = () => setCapture(undefined);
  useLocalImageCleanup(localImages);
  useHardwareBack(capture && closeCamera);

  async function openCamera(type: DocumentType) {
    await cameraPermission.requestPermission();
    setCapture({ type });
  }

  function acceptImage(type: DocumentType, image: LocalImage) {
    setImages({ ...images, [type]: image });
    closeCamera();
  }

  function renderContent() {
    if (capture === undefined) {
      return (
        <SubmissionForm
          verification={verification}
          images={images}
          onOpenCamera={openCamera}
        />
      );
    }
    const { type, image } = capture;
    if (cameraPermission.isDenied) {
      return (
        <CameraUnavailableView
          reason="permission"
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
          onBack={closeCamera}
        />
      );
    }
    if (image === undefined) {
      return (
        <CameraCapture
          type={type}
          onCapture={newImage => setCapture({ type, image: newImage })}
          onClose={closeCamera}
        />
      );
    }
    return (
      <CaptureReview
        type={type}
        image={image}
        onAccept={() => acceptImage(type, image)}
        onRetake={() => setCapture({ type })}
        onClose={closeCamera}
      />
    );
  }

  return (
    <>
      {renderContent()}
      <LeaveConfirmation
        isRequired={localImages.length > 0}
        title={t('verification.unsent.title')}
        message={t('verification.unsent.message')}
      />
    </>
  );
}
