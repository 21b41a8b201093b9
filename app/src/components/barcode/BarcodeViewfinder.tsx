import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LightTheme, useTheme } from '../../context/ThemeContext';
import { Column } from '../layout/Stack';
import { Notice } from '../states/Notice';

const FRAME_PATH =
  'M3 46V25A22 22 0 0 1 25 3H46M254 3H275A22 22 0 0 1 297 25V46M297 144V165A22 22 0 0 1 275 187H254M46 187H25A22 22 0 0 1 3 165V144';

export function BarcodeViewfinder({
  isCodeInvalid,
}: {
  isCodeInvalid: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column flex={1}>
      <Column aria-hidden flex={4} align="center" justify="flex-end">
        <Svg width={300} height={190}>
          <Path
            d={FRAME_PATH}
            fill="none"
            stroke={isCodeInvalid ? colors.carbs : colors.text}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </Column>
      <Column flex={3} style={styles.message}>
        {isCodeInvalid ? (
          <LightTheme>
            <Notice
              title={t('barcode.invalid.title')}
              message={t('barcode.invalid.message')}
            />
          </LightTheme>
        ) : (
          <Notice
            tone="neutral"
            icon="barcode-scan"
            message={t('barcode.hint')}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: 24, paddingHorizontal: 26 },
});
