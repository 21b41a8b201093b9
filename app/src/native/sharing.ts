import Share from 'react-native-share';
import type { Sharing } from '../types/sharing.type';

export function createSharing(): Sharing {
  return {
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
  };
}
