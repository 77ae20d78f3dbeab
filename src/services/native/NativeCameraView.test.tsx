import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import NativeCameraView from './NativeCameraView';

jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual(
    'react-native-vision-camera/src/utils/CommonResolutions',
  ),
  Camera: 'Camera',
  usePhotoOutput: ({ containerFormat }) => ({
    capturePhotoToFile: async () => ({
      filePath: `/cache/capture.${containerFormat}`,
    }),
  }),
}));

function renderCamera(props) {
  const ref = createRef();
  render(
    <NativeCameraView
      ref={ref}
      position="back"
      isActive
      onError={jest.fn()}
      {...props}
    />,
  );
  return ref.current;
}

test('captures a JPEG with a file URI', async () => {
  const camera = renderCamera();

  const image = await camera.capturePhoto();

  expect(image.uploadPart).toEqual({
    uri: 'file:///cache/capture.jpeg',
    name: 'capture.jpeg',
    type: 'image/jpeg',
  });
});

test('selects the device by position', () => {
  renderCamera({ position: 'front' });

  expect(screen.root).toHaveProp('device', 'front');
});

test('stops the session while inactive', () => {
  renderCamera({ isActive: false });

  expect(screen.root).toHaveProp('isActive', false);
});

test('reports a session error', () => {
  const onError = jest.fn();
  const error = new Error('Camera is in use');
  renderCamera({ onError });

  screen.root.props.onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
