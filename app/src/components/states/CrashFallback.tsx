import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { darkCardColors } from '../../constants/colors';
import { DarkCardTheme } from '../../context/ThemeContext';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

/** Uses fixed colors, because the failure may be in loading the theme setting. */
export function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DarkCardTheme>
      <View style={styles.page}>
        <StatusBar barStyle="light-content" />
        <EmptyState
          picture="seedling"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button
            label={t('common.tryAgain')}
            icon="refresh"
            onPress={resetErrorBoundary}
          />
        </EmptyState>
      </View>
    </DarkCardTheme>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: darkCardColors.background },
});
