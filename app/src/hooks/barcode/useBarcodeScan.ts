import { normalizeBarcode } from '@sorrel/domain';
import { compact } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../context/AppContext';
import type { ScannedCode } from '../../types/barcodeScanner.type';

type BarcodeScan = {
  /** The product code that is being handled. Scanning pauses until it is `null` again. */
  gtin: string | null;
  /** Whether a code that is not a product barcode was just in view. */
  isCodeInvalid: boolean;
  setGtin: (gtin: string | null) => void;
  handleScan: (codes: ScannedCode[]) => void;
};

const INVALID_MESSAGE_DURATION_MS = 4000;

export function useBarcodeScan(): BarcodeScan {
  const { haptics } = useDependencies();
  const [gtin, setGtin] = useState<string | null>(null);
  const [isCodeInvalid, setIsCodeInvalid] = useState(false);
  const messageTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (gtin !== null) {
      haptics.playLightImpact();
    }
  }, [gtin, haptics]);

  function handleScan(codes: ScannedCode[]): void {
    // A pack often has a QR code beside its barcode.
    const [scannedGtin] = compact(
      codes.map(({ value, format }) => normalizeBarcode(value, format)),
    );
    clearTimeout(messageTimerRef.current);
    setIsCodeInvalid(!scannedGtin);
    if (scannedGtin) {
      // More frames arrive before the camera stops; the first code stays.
      setGtin(currentGtin => currentGtin ?? scannedGtin);
    } else {
      messageTimerRef.current = setTimeout(
        () => setIsCodeInvalid(false),
        INVALID_MESSAGE_DURATION_MS,
      );
    }
  }

  return { gtin, isCodeInvalid, setGtin, handleScan };
}
