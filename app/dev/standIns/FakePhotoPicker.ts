import type {
  Photo,
  PhotoPicker,
  PhotoSource,
} from '../../src/types/photoPicker.type';

export class FakePhotoPicker implements PhotoPicker {
  isCameraAllowed = true;

  async pickPhoto(source: PhotoSource): Promise<Photo | 'canceled' | 'denied'> {
    return source === 'camera' && !this.isCameraAllowed
      ? 'denied'
      : this.loadPhoto(source);
  }

  protected async loadPhoto(source: PhotoSource): Promise<Photo | 'canceled'> {
    const uri = `file:///${source}.jpg`;
    return { uri, file: { uri, type: 'image/jpeg', name: 'meal.jpg' } };
  }
}
