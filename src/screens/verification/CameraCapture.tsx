import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { DocumentType } from '../../api/verificationApi';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../services/ServicesContext';
import type { CameraHandle, LocalImage } from '../../services/types';
import CameraGuide from './CameraGuide';
import CameraUnavailableView from './CameraUnavailableView';
import CaptureLayout from './CaptureLayout';

type Props = {
  type: DocumentType;
  onCapture(image: LocalImage): void;
  onClose(): void;
};

export default function CameraCapture({ type, onCapture, onClose }: Props) {
  const { t } = useTranslation();
  const { CameraView, deleteLocalImage } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'ready' | 'capturing' | 'failed'>(
    'ready',
  );

  function capturePhoto() {
    setStatus('capturing');
    cameraRef.current?.capturePhoto().then(
      // The ref is null if the member closed the camera during the capture.
      image => (cameraRef.current ? onCapture(image) : deleteLocalImage(image)),
      () => setStatus('failed'),
    );
  }

  if (status === 'failed') {
    return (
      <CameraUnavailableView
        reason="cameraFailure"
        action={{ label: t('common.retry'), onPress: () => setStatus('ready') }}
        onBack={onClose}
      />
    );
  }
  return (
    <CaptureLayout
      type={type}
      instruction={t(`verification.documents.${type}.instruction`)}
      onClose={onClose}
      footer={
        <Touchable
          aria-label={t('verification.camera.capture')}
          disabled={status !== 'ready'}
          onPress={capturePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {status === 'capturing' && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )}
          </View>
        </Touchable>
      }
    >
      <CameraView
        ref={cameraRef}
        position={type === 'selfie' ? 'front' : 'back'}
        isActive={isFocused && isAppActive}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
      <CameraGuide type={type} />
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  shutterRing: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onPrimary,
    borderRadius: radii.pill,
  },
  shutter: {
    width: 60,
    height: 60,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
});
