import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

test.each([
  { type: 'image/png', expectedType: 'image/png' },
  { type: undefined, expectedType: 'application/octet-stream' },
])(
  'uploads an asset of type $type as $expectedType',
  async ({ type, expectedType }) => {
    const uri = 'file:///cache/photo.png';
    launchImageLibrary.mockResolvedValue({ assets: [{ uri, type }] });

    const image = await imagePicker.pickImage();

    expect(image.uploadPart).toMatchObject({ uri, type: expectedType });
  },
);

test('resizes and re-encodes the image on the device', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await imagePicker.pickImage();

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.9 }),
  );
});

test('resolves to null when the picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('rejects when the library returns an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(imagePicker.pickImage()).rejects.toThrow('errorCode=others');
});
