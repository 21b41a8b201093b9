import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { Sharing } from '../types/sharing.type';

export function createSharing(): Sharing {
  const directory = new Directory(Paths.cache, 'shared');

  return {
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
    async shareFile({ name, mimeType, text }) {
      const file = new File(directory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
    },
    async deleteSharedFiles() {
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
