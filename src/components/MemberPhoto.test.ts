import { getPhotoImage } from './MemberPhoto';

const photo = {
  id: 'photo-1',
  cardUrl: 'https://example.com/card',
  fullUrl: 'https://example.com/full',
};

test.each([
  [true, 'memory'],
  [false, 'memory-disk'],
])('isRestricted=%s uses the %s cache', (isRestricted, expectedPolicy) => {
  const image = getPhotoImage({ ...photo, isRestricted }, 'card');

  expect(image.cachePolicy).toBe(expectedPolicy);
});

test.each([
  ['card', { uri: photo.cardUrl, cacheKey: 'photo-1-card' }],
  ['full', { uri: photo.fullUrl, cacheKey: 'photo-1-full' }],
])(
  'the %s size has a cache key without the signed URL',
  (size, expectedSource) => {
    expect(getPhotoImage(photo, size).source).toEqual(expectedSource);
  },
);
