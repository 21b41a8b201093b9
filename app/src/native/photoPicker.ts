import { MAX_SCAN_PHOTO_SIDE_PX } from '@sorrel/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PermissionsAndroid } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { Photo, PhotoPicker } from '../types/photoPicker.type';

const JPEG_QUALITY = 0.8;
const PHOTO_DIRECTORY_NAME = 'photos';

/** The manifest declares the permission for barcodes, so Android also requires it for the camera app. */
async function requestCameraPermission(): Promise<boolean> {
  const status = await PermissionsAndroid.request('android.permission.CAMERA');
  return status === 'granted';
}

async function resizePhoto(sourceUri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded image has its EXIF orientation applied, so its sides are the displayed ones.
  const original = await context.renderAsync();
  const scale = Math.min(
    1,
    MAX_SCAN_PHOTO_SIDE_PX / Math.max(original.width, original.height),
  );
  const resized = await context
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  const saved = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  [context, original, resized].forEach(nativeObject => nativeObject.release());

  const directory = new Directory(Paths.cache, PHOTO_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(saved.uri);
  await file.move(directory);
  const { uri } = file;
  return { uri, file: { uri, type: 'image/jpeg', name: 'meal.jpg' } };
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      if (source === 'camera' && !(await requestCameraPermission())) {
        return 'denied';
      }
      const launchPicker =
        source === 'camera' ? launchCamera : launchImageLibrary;
      const { assets, didCancel, errorCode } = await launchPicker({
        mediaType: 'photo',
      });
      if (didCancel) {
        return 'canceled';
      }
      const uri = assets?.[0]?.uri;
      if (!uri) {
        throw new Error(
          `source ${source} returned no photo, with errorCode ${errorCode}`,
        );
      }
      // `uri` is the picker's full-size copy in the app's cache, which can hold a location.
      return resizePhoto(uri).finally(() => new File(uri).delete());
    },

    async deletePhotos() {
      const directory = new Directory(Paths.cache, PHOTO_DIRECTORY_NAME);
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
