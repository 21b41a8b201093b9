import type { PhotoPicker } from '../types/photoPicker.type';

export function createPhotoPicker(): PhotoPicker {
  return {};
}
