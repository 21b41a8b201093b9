import type {
  Photo,
  PhotoPicker,
  PhotoSource,
} from '../../src/types/photoPicker.type';

export class FakePhotoPicker implements PhotoPicker {
  isCameraAllowed = true;
  photoUris: string[] = [];

  async pickPhoto(source: PhotoSource): Promise<Photo | 'canceled' | 'denied'> {
    return source === 'camera' && !this.isCameraAllowed
      ? 'denied'
      : this.loadPhoto(source);
  }

  async deletePhotos(): Promise<void> {
    this.photoUris = [];
  }

  protected async loadPhoto(source: PhotoSource): Promise<Photo | 'canceled'> {
    const uri = `file:///${source}.jpg`;
    this.photoUris.push(uri);
    return { uri, file: { uri, type: 'image/jpeg', name: 'meal.jpg' } };
  }
}
