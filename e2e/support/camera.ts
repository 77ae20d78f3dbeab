import { readFile } from 'node:fs/promises';
import { getPortraitPath } from './profileSetup';

function createSceneUrl(content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="900">${content}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Replaces Chromium's test pattern: the back camera shows an ID card, and the front one a portrait. */
export async function stubCameraStreams(page) {
  const portrait = await readFile(getPortraitPath('female-01'), 'base64');
  const imageAttributes = `href="data:image/jpeg;base64,${portrait}" preserveAspectRatio="xMidYMid slice"`;
  const urlsByFacingMode = {
    user: createSceneUrl(
      `<image ${imageAttributes} width="630" height="1000"/>`,
    ),
    environment: createSceneUrl(`
      <rect width="600" height="900" fill="#8A6F5A"/>
      <rect x="70" y="305" width="460" height="290" rx="20" fill="#F3F6F4"/>
      <image ${imageAttributes} x="96" y="390" width="140" height="178"/>
      <path d="M108 347H492" stroke="#2F8585" stroke-width="26" stroke-linecap="round"/>
      <path d="M275 415H460M275 458H495M275 501H420M275 544H470" stroke="#B5C0BD" stroke-width="16" stroke-linecap="round"/>`),
  };

  await page.addInitScript(urls => {
    navigator.mediaDevices.getUserMedia = async ({ video }) => {
      const image = new Image();
      image.src = urls[video.facingMode ?? 'user'];
      await image.decode();
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: image.width, height: image.height });
      const stream = canvas.captureStream();
      canvas.getContext('2d').drawImage(image, 0, 0);
      return stream;
    };
  }, urlsByFacingMode);
}
