import { normalizeBarcode } from '@sorrel/domain';
import { compact } from 'es-toolkit';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { darkCardColors } from '../../constants/colors';
import { PAGE_PADDING } from '../../constants/layout';
import { useDependencies } from '../../context/AppContext';
import type { ScannedCode } from '../../types/barcodeScanner.type';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Column } from '../layout/Stack';
import { EmptyState } from '../states/EmptyState';
import { Notice } from '../states/Notice';

type Props = {
  isActive: boolean;
  onScan: (gtin: string) => void;
};

const INVALID_MESSAGE_DURATION_MS = 4000;
const FRAME_PATH =
  'M3 46V25A22 22 0 0 1 25 3H46M254 3H275A22 22 0 0 1 297 25V46M297 144V165A22 22 0 0 1 275 187H254M46 187H25A22 22 0 0 1 3 165V144';

export function BarcodeViewfinder({ isActive, onScan }: Props): ReactNode {
  const { t } = useTranslation();
  const { CameraView } = useDependencies().barcodeScanner;
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isCodeInvalid, setIsCodeInvalid] = useState(false);
  const messageTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function handleScan(codes: ScannedCode[]): void {
    // A pack often has a QR code beside its barcode.
    const [gtin] = compact(
      codes.map(({ value, format }) => normalizeBarcode(value, format)),
    );
    clearTimeout(messageTimerRef.current);
    setIsCodeInvalid(!gtin);
    if (gtin) {
      onScan(gtin);
    } else {
      messageTimerRef.current = setTimeout(
        () => setIsCodeInvalid(false),
        INVALID_MESSAGE_DURATION_MS,
      );
    }
  }

  if (hasFailed) {
    return (
      <EmptyState
        picture="camera"
        title={t('barcode.cameraFailed.title')}
        message={t('barcode.cameraFailed.message')}
      >
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          onPress={() => setHasFailed(false)}
        />
      </EmptyState>
    );
  }
  return (
    <View style={styles.viewfinder}>
      <CameraView
        isActive={isActive}
        isTorchOn={isTorchOn}
        onScan={handleScan}
        onError={() => setHasFailed(true)}
        onTorchAvailable={setHasTorch}
      />
      <Column flex={1} align="flex-end">
        {hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            variant={isTorchOn ? 'primary' : 'outlined'}
            label={t(isTorchOn ? 'barcode.torchOff' : 'barcode.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </Column>
      <Column aria-hidden align="center">
        <Svg width={285} height={180} viewBox="0 0 300 190">
          <Path
            d={FRAME_PATH}
            fill="none"
            stroke={isCodeInvalid ? darkCardColors.carbs : darkCardColors.text}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </Column>
      <Column flex={1.4} style={styles.message}>
        {isCodeInvalid ? (
          <Notice
            title={t('barcode.invalid.title')}
            message={t('barcode.invalid.message')}
          />
        ) : (
          <Notice
            tone="neutral"
            icon="barcode-scan"
            message={t('barcode.hint')}
          />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, padding: PAGE_PADDING, overflow: 'hidden' },
  message: { paddingTop: 24, paddingHorizontal: 10 },
});
