import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { LightTheme } from '../../context/ThemeContext';
import { useCameraPermission } from '../../hooks/barcode/useCameraPermission';
import type { BarcodeCameraProps } from '../../types/barcodeScanner.type';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { CameraDeniedState } from '../states/CameraDeniedState';
import { EmptyState } from '../states/EmptyState';
import { BarcodeViewfinder } from './BarcodeViewfinder';
import { CameraShade } from './CameraShade';

type Props = Pick<BarcodeCameraProps, 'isActive' | 'onScan'> & {
  isCodeInvalid: boolean;
  onTypeNumber: () => void;
  onSearch: () => void;
};

export function BarcodeCameraPage({
  isActive,
  isCodeInvalid,
  onScan,
  onTypeNumber,
  onSearch,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { CameraView } = useDependencies().barcodeScanner;
  const permission = useCameraPermission();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isCameraShown = permission === 'granted' && !hasFailed;

  return (
    <Screen
      isScrollable={!isCameraShown}
      backdrop={
        isCameraShown && (
          <>
            <CameraView
              isActive={isActive}
              isTorchOn={isTorchOn}
              onScan={onScan}
              onError={() => setHasFailed(true)}
              onTorchAvailable={setHasTorch}
            />
            <CameraShade />
          </>
        )
      }
      header={
        <ScreenHeader leading="close" title={t('barcode.title')}>
          {isCameraShown && hasTorch && (
            <IconButton
              icon="flashlight"
              variant={isTorchOn ? 'primary' : 'outlined'}
              label={t(isTorchOn ? 'barcode.torchOff' : 'barcode.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <LightTheme>
          <Button
            label={t('barcode.typeNumber')}
            icon="keyboard-outline"
            variant="outlined"
            onPress={onTypeNumber}
          />
        </LightTheme>
      }
    >
      {isCameraShown && <BarcodeViewfinder isCodeInvalid={isCodeInvalid} />}
      {permission === 'denied' && <CameraDeniedState onSearch={onSearch} />}
      {hasFailed && (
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
      )}
    </Screen>
  );
}
