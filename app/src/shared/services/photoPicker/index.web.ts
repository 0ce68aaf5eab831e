import { PHOTO_SIDE, type PickPhoto } from './types';

/** Redrawing also drops the place and time that a camera records. */
async function shrink(file: File) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  // The server takes these two, and a PNG may be transparent.
  const type = file.type === 'image/png' ? file.type : 'image/jpeg';
  return canvas.convertToBlob({ type, quality: 0.8 });
}

export const pickPhoto: PickPhoto = async () => {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/png,image/jpeg';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  // What isn't an image goes as it is, and the server's refusal names the cause.
  return file ? shrink(file).catch(() => file) : null;
};
