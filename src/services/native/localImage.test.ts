import { createLocalImage, deleteLocalImage } from './localImage';

const mockFileUris = new Set();

jest.mock('expo-file-system', () => ({
  File: function (uri) {
    this.exists = mockFileUris.has(uri);
    this.delete = () => {
      if (!mockFileUris.delete(uri)) {
        throw new Error(`File ${uri} does not exist`);
      }
    };
  },
}));

const IMAGE_URI = 'file:///cache/selfie.jpg';
const image = createLocalImage(IMAGE_URI, 'image/jpeg');

test("creates an upload part in React Native's FormData format", () => {
  expect(image.uploadPart).toEqual({
    uri: IMAGE_URI,
    name: 'selfie.jpg',
    type: 'image/jpeg',
  });
});

test("deletes the image's file", async () => {
  mockFileUris.add(IMAGE_URI);

  await deleteLocalImage(image);

  expect(mockFileUris.has(IMAGE_URI)).toBe(false);
});

test('deleting a missing file succeeds', async () => {
  mockFileUris.clear();

  await expect(deleteLocalImage(image)).resolves.toBeUndefined();
});
