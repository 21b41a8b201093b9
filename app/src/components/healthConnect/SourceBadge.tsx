import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

type Props = {
  /** `null` when Android could not resolve the app's name. */
  sourceApp: string | null;
};

/** Names the app that a record with origin `health_connect` came from. */
export function SourceBadge({ sourceApp }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const appName = sourceApp ?? t('healthConnect.title');

  return (
    <View
      accessible
      role="img"
      aria-label={t('healthConnect.importedFrom', { appName })}
      style={[styles.badge, { backgroundColor: colors.waterContainer }]}
    >
      <Icon name="heart-pulse" size={12} color="water" />
      <AppText
        variant="badge"
        color="water"
        numberOfLines={1}
        style={styles.label}
      >
        {appName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: 132,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
