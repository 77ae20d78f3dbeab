import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { CameraViewProps, LocalImage } from '../../src/services/types';
import { createLocalImage } from './browserImages';

async function captureFrame(
  video: HTMLVideoElement | null,
): Promise<LocalImage> {
  if (video === null) {
    throw new Error('capturePhoto requires a mounted camera view');
  }
  // Resolves once the stream has delivered its first frame.
  await video.play();
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return createLocalImage(new File([blob], 'capture.jpg', { type: blob.type }));
}

export default function BrowserCameraView({
  ref,
  position,
  isActive,
  onError,
  style,
}: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const streamRequestRef = useRef<Promise<MediaStream | void>>(null);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      await streamRequestRef.current;
      return captureFrame(videoRef.current);
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || video === null) {
      return;
    }
    const facingMode = position === 'front' ? 'user' : 'environment';
    const streamRequest = navigator.mediaDevices
      .getUserMedia({ video: { facingMode } })
      .then(
        stream => {
          video.srcObject = stream;
          return stream;
        },
        error => reportError(error),
      );
    streamRequestRef.current = streamRequest;
    return () => {
      streamRequest.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [isActive, position]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        className="camera-video"
        autoPlay
        muted
        playsInline
      />
    </View>
  );
}
