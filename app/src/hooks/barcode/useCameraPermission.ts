import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDependencies } from '../../context/AppContext';

/** Asks once, and notices a permission that the user grants in the system settings. */
export function useCameraPermission(): 'requesting' | 'granted' | 'denied' {
  const { barcodeScanner, subscribeToResume } = useDependencies();
  const isGranted = useSyncExternalStore(
    subscribeToResume,
    barcodeScanner.hasPermission,
  );
  const [isAnswered, setIsAnswered] = useState(false);

  useEffect(() => {
    void barcodeScanner.requestPermission().finally(() => setIsAnswered(true));
  }, [barcodeScanner]);

  if (isGranted) {
    return 'granted';
  }
  return isAnswered ? 'denied' : 'requesting';
}
