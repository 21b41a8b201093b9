import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import type { Photo, PhotoSource } from '../../types/photoPicker.type';
import { useAccount } from '../useAccount';

type PhotoSelection = {
  isCameraDenied: boolean;
  activeSource: PhotoSource | null;
  selectPhoto: (source: PhotoSource) => Promise<void>;
};

/** Opens the camera or the gallery, or the paywall when no scan is left. */
export function usePhotoSelection(
  onSelected: (photo: Photo) => void,
): PhotoSelection {
  const { t } = useTranslation();
  const { photoPicker, subscribeToResume } = useDependencies();
  const navigation = useNavigation();
  const showToast = useToast();
  const account = useAccount();
  const isSelectingRef = useRef(false);
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // The user may be returning from Android's settings, with the permission granted.
  useEffect(
    () => subscribeToResume(() => setIsCameraDenied(false)),
    [subscribeToResume],
  );

  /** A cached zero may predate midnight or a purchase, so it is read again. */
  async function isQuotaUsed(): Promise<boolean> {
    return (
      account.data?.remainingQuotas.photoScans === 0 &&
      (await account.refetch()).data?.remainingQuotas.photoScans === 0
    );
  }

  async function selectPhoto(source: PhotoSource): Promise<void> {
    if (isSelectingRef.current) {
      return;
    }
    isSelectingRef.current = true;
    setActiveSource(source);
    try {
      if (await isQuotaUsed()) {
        navigation.navigate('Paywall', { exceededQuota: 'photoScans' });
        return;
      }
      const result = await photoPicker.pickPhoto(source);
      setIsCameraDenied(result === 'denied');
      if (typeof result !== 'string' && navigation.isFocused()) {
        onSelected(result);
      }
    } catch (error) {
      console.warn('pickPhoto failed', error);
      showToast({ message: t(`photoScan.sources.${source}.failed`) });
    } finally {
      isSelectingRef.current = false;
      setActiveSource(null);
    }
  }

  return { isCameraDenied, activeSource, selectPhoto };
}
