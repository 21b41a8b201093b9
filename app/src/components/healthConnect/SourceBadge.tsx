import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../Badge';

type Props = {
  /** `null` when Android could not resolve the app's name. */
  sourceApp: string | null;
};

/** Names the app that a record with origin `health_connect` came from. */
export function SourceBadge({ sourceApp }: Props): ReactNode {
  const { t } = useTranslation();
  const appName = sourceApp ?? t('healthConnect.title');

  return (
    <View
      accessible
      role="img"
      aria-label={t('healthConnect.importedFrom', { appName })}
      style={styles.container}
    >
      <Badge label={appName} tone="info" icon="heart-pulse" />
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: 132 } });
