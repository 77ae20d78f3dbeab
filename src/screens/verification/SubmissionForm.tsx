import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import type { OwnVerification } from '../../api/schema.generated';
import {
  useSubmitVerificationMutation,
  type DocumentType,
} from '../../api/verificationApi';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';
import SettingsGroup from '../../components/SettingsGroup';
import Touchable from '../../components/Touchable';
import { useActor } from '../../hooks/useActor';
import type { LocalImage } from '../../services/types';
import DocumentRow, { DOCUMENT_TYPES } from './DocumentRow';
import IdentityRow from './IdentityRow';
import RejectionBanner from './RejectionBanner';
import VerificationLayout from './VerificationLayout';

export type DocumentImages = Partial<Record<DocumentType, LocalImage>>;

type Props = {
  verification: OwnVerification;
  images: DocumentImages;
  onOpenCamera(type: DocumentType): void;
};

export default function SubmissionForm({
  verification,
  images,
  onOpenCamera,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useActor();
  const [submitVerification, { error, isLoading }] =
    useSubmitVerificationMutation();
  const [progress, setProgress] = useState(0);
  const { stage, rejectReason, rejectNote } = verification;

  function submitImages(idImage: LocalImage, selfie: LocalImage) {
    setProgress(0);
    submitVerification({
      images: { idImage, selfie },
      onProgress: setProgress,
    });
  }

  function renderNextAction() {
    const { idImage, selfie } = images;
    if (profile.photos.length === 0) {
      return (
        <Button
          label={t('verification.addProfilePhoto')}
          onPress={() =>
            navigation.navigate('Photos', undefined, { pop: true })
          }
        />
      );
    }
    if (idImage && selfie) {
      return (
        <Button
          label={t(error ? 'common.retry' : 'verification.submit')}
          isBusy={isLoading}
          onPress={() => submitImages(idImage, selfie)}
        />
      );
    }
    const type = idImage ? 'selfie' : 'idImage';
    return (
      <Button
        icon={Camera}
        label={t(`verification.documents.${type}.open`)}
        onPress={() => onOpenCamera(type)}
      />
    );
  }

  return (
    <VerificationLayout
      verification={verification}
      footer={
        <>
          {error && (
            <Banner
              tone="error"
              title={t('verification.uploadFailed')}
              message={getErrorMessage(error)}
            />
          )}
          {isLoading && (
            <>
              <AppText
                aria-hidden
                variant="secondary"
                weight="medium"
                color="textMuted"
                isCentered
              >
                {t('verification.uploading')}
              </AppText>
              <ProgressBar
                progress={progress}
                label={t('verification.uploading')}
              />
            </>
          )}
          {renderNextAction()}
        </>
      }
    >
      {stage === 'rejected' && (
        <RejectionBanner reason={rejectReason} note={rejectNote} />
      )}
      <SettingsGroup>
        {DOCUMENT_TYPES.map(type => (
          <Touchable
            key={type}
            disabled={isLoading}
            onPress={() => onOpenCamera(type)}
          >
            <DocumentRow
              type={type}
              image={images[type]}
              description={
                images[type]
                  ? t('verification.tapToRetake')
                  : t(`verification.documents.${type}.description`)
              }
              status={
                images[type]
                  ? {
                      tone: 'success',
                      icon: Check,
                      label: t('verification.ready'),
                    }
                  : { tone: 'primary', label: t('verification.needed') }
              }
            />
          </Touchable>
        ))}
        <IdentityRow />
      </SettingsGroup>
    </VerificationLayout>
  );
}
