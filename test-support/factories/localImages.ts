export function buildLocalImage(name = 'photo.jpg') {
  const uri = `file:///cache/${name}`;
  return { uri, uploadPart: { uri, name, type: 'image/jpeg' } };
}
