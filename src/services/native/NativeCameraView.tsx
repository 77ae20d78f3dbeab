import { useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../types';
import { createLocalImage } from './localImage';

export default function NativeCameraView({
  ref,
  position,
  isActive,
  onError,
  style,
}: CameraViewProps) {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile(
          // A flash reflects off laminated documents.
          { flashMode: 'off' },
          {},
        );
        return createLocalImage(`file://${filePath}`, 'image/jpeg');
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device={position}
      outputs={[photoOutput]}
      isActive={isActive}
      onError={onError}
      enableNativeTapToFocusGesture
      // The sensor orientation is arbitrary while the phone is held flat above a document.
      orientationSource="interface"
      // Android's default SurfaceView ignores the parent's border radius.
      implementationMode="compatible"
      resizeMode="cover"
      style={style}
    />
  );
}
