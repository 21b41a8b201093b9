import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { darkCardColors } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';

type Props = { uri: string; isCompact?: boolean; hasSpinner?: boolean };

export function ScanPhoto({ uri, isCompact, hasSpinner }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = useWindowDimensions().height * (isCompact ? 0.22 : 0.36);

  return (
    <View
      style={[styles.frame, { height, backgroundColor: colors.progressTrack }]}
    >
      <Image
        accessible
        aria-label={t('photoScan.photo')}
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
      {hasSpinner && (
        <View style={styles.spinner}>
          <ActivityIndicator
            aria-hidden
            size="large"
            color={darkCardColors.text}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: RADII.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: {
    padding: 14,
    borderRadius: RADII.pill,
    backgroundColor: darkCardColors.scrim,
  },
});
