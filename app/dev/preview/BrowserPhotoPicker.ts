import { MAX_SCAN_PHOTO_SIDE_PX } from '@sorrel/domain';
import type { Photo, PhotoSource } from '../../src/types/photoPicker.type';
import { FakePhotoPicker } from '../standIns/FakePhotoPicker';

function selectFile(): Promise<Blob | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function fetchSamplePhoto(): Promise<Blob> {
  const response = await fetch('/sampleMeal.jpg');
  return response.blob();
}

async function resizePhoto(file: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_SCAN_PHOTO_SIDE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    bitmap.width * scale,
    bitmap.height * scale,
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

/** The camera returns a drawn plate, and the gallery is the browser's file dialog. */
export class BrowserPhotoPicker extends FakePhotoPicker {
  protected override async loadPhoto(
    source: PhotoSource,
  ): Promise<Photo | 'canceled'> {
    const file = await (source === 'camera'
      ? fetchSamplePhoto()
      : selectFile());
    if (!file) {
      return 'canceled';
    }
    const jpeg = await resizePhoto(file);
    return { uri: URL.createObjectURL(jpeg), file: jpeg };
  }
}
