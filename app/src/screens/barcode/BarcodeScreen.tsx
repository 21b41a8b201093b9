import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { BarcodeCameraPage } from '../../components/barcode/BarcodeCameraPage';
import { BarcodeResultSheet } from '../../components/barcode/BarcodeResultSheet';
import { TypeBarcodeSheet } from '../../components/barcode/TypeBarcodeSheet';
import { DarkCardTheme } from '../../context/ThemeContext';
import { useBarcodeScan } from '../../hooks/barcode/useBarcodeScan';
import type { MainScreenProps } from '../../types/routes/main.type';

export function BarcodeScreen({
  navigation,
  route,
}: MainScreenProps<'Barcode'>): ReactNode {
  const target = route.params;
  const isFocused = useIsFocused();
  const { gtin, isCodeInvalid, setGtin, handleScan } = useBarcodeScan();
  const [isTyping, setIsTyping] = useState(false);

  return (
    <>
      <DarkCardTheme>
        <BarcodeCameraPage
          isActive={isFocused && gtin === null && !isTyping}
          isCodeInvalid={isCodeInvalid}
          onScan={handleScan}
          onTypeNumber={() => setIsTyping(true)}
          onSearch={() =>
            navigation.popTo('LogFood', { ...target, initialAction: 'search' })
          }
        />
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
