import { useNavigation } from '@react-navigation/native';
import type { PhotoScan } from '@sorrel/domain';
import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../context/AppContext';
import { useApi } from '../../context/SessionContext';
import { runScan, type ScanProblem } from '../../helpers/photoScan.helper';
import type { Photo } from '../../types/photoPicker.type';
import { useAccount } from '../useAccount';

/** `problem` is `null` while the scan runs. */
type ScanAttempt = { photo: Photo; problem: ScanProblem | null };

type PhotoScanner = {
  attempt: ScanAttempt | null;
  scanPhoto: (photo: Photo, hint: string) => Promise<void>;
  resetAttempt: () => void;
};

/** Runs one scan at a time, and cancels it when the screen closes. */
export function usePhotoScan(
  onRecognized: (scan: PhotoScan, photo: Photo) => void,
): PhotoScanner {
  const api = useApi();
  const { clock } = useDependencies();
  const navigation = useNavigation();
  const account = useAccount();
  const controllerRef = useRef<AbortController | null>(null);
  const [attempt, setAttempt] = useState<ScanAttempt | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function scanPhoto(photo: Photo, hint: string): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setAttempt({ photo, problem: null });
    const result = await runScan({ api, clock, signal }, photo, hint);
    controllerRef.current = null;
    if (signal.aborted) {
      return;
    }

    void account.refetch();
    if (typeof result === 'string') {
      setAttempt({ photo, problem: result });
    } else {
      onRecognized(result, photo);
    }
    if (result === 'quotaExceeded') {
      navigation.navigate('Paywall', { exceededQuota: 'photoScans' });
    }
  }

  return { attempt, scanPhoto, resetAttempt: () => setAttempt(null) };
}
