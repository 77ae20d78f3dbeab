import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DocumentType } from '../../api/verificationApi';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import type { LocalImage } from '../../services/types';
import CaptureLayout from './CaptureLayout';

type Props = {
  type: DocumentType;
  image: LocalImage;
  onAccept(): void;
  onRetake(): void;
  onClose(): void;
};

export default function CaptureReview({
  type,
  image,
  onAccept,
  onRetake,
  onClose,
}: Props) {
  const { t } = useTranslation();

  return (
    <CaptureLayout
      type={type}
      instruction={t(`verification.documents.${type}.review`)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={t('verification.camera.retake')}
            variant="neutral"
            isPinned
            onPress={onRetake}
          />
          <Button
            label={t('verification.camera.accept')}
            isPinned
            onPress={onAccept}
          />
        </ButtonRow>
      }
    >
      <Image
        accessible
        accessibilityLabel={t(`verification.documents.${type}.title`)}
        source={{ uri: image.uri }}
        cachePolicy="none"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </CaptureLayout>
  );
}
