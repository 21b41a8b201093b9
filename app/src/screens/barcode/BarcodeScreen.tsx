import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarcodeResultSheet } from '../../components/barcode/BarcodeResultSheet';
import { BarcodeViewfinder } from '../../components/barcode/BarcodeViewfinder';
import { TypeBarcodeSheet } from '../../components/barcode/TypeBarcodeSheet';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { CameraDeniedState } from '../../components/states/CameraDeniedState';
import { useDependencies } from '../../context/AppContext';
import { DarkCardTheme } from '../../context/ThemeContext';
import { useCameraPermission } from '../../hooks/barcode/useCameraPermission';
import type { MainScreenProps } from '../../types/routes/main.type';

export function BarcodeScreen({
  navigation,
  route,
}: MainScreenProps<'Barcode'>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const target = route.params;
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [gtin, setGtin] = useState<string | null>(null);
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    if (gtin !== null) {
      haptics.playLightImpact();
    }
  }, [gtin, haptics]);

  // More frames arrive before the camera stops; the first code stays.
  const handleScan = (scannedGtin: string): void =>
    setGtin(currentGtin => currentGtin ?? scannedGtin);

  return (
    <>
      <DarkCardTheme>
        <Screen
          isScrollable={permission === 'denied'}
          header={<ScreenHeader leading="close" title={t('barcode.title')} />}
          footer={
            <Button
              label={t('barcode.typeNumber')}
              icon="keyboard-outline"
              variant="outlined"
              onPress={() => setIsTyping(true)}
            />
          }
        >
          {permission === 'granted' && (
            <BarcodeViewfinder
              isActive={isFocused && gtin === null && !isTyping}
              onScan={handleScan}
            />
          )}
          {permission === 'denied' && (
            <CameraDeniedState
              onSearch={() =>
                navigation.popTo('LogFood', {
                  ...target,
                  initialAction: 'search',
                })
              }
            />
          )}
        </Screen>
      </DarkCardTheme>
      {isTyping && (
        <TypeBarcodeSheet
          onSubmit={setGtin}
          onClose={() => setIsTyping(false)}
        />
      )}
      {gtin !== null && (
        <BarcodeResultSheet
          gtin={gtin}
          target={target}
          onAdded={navigation.goBack}
          onClose={() => setGtin(null)}
        />
      )}
    </>
  );
}
