import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { UnitControl } from '../../components/profile/UnitControl';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useLatestWeightKg } from '../../hooks/settings/useLatestWeightKg';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { useToday } from '../../hooks/useClock';
import { useTargets } from '../../hooks/useDaySummaries';

export function UnitsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const profile = useProfile();
  const targets = useTargets(useToday());
  const weightKg = useLatestWeightKg();
  const saveSettings = useSaveSettings();
  const rows = [
    { quantity: 'weight', icon: 'scale-bathroom', exampleValue: weightKg },
    {
      quantity: 'height',
      icon: 'human-male-height',
      exampleValue: profile.heightCm,
    },
    {
      quantity: 'volume',
      icon: 'water-outline',
      exampleValue: targets.waterMl,
    },
    { quantity: 'energy', icon: 'fire', exampleValue: targets.kcal },
  ] as const;

  return (
    <Screen header={<ScreenHeader title={t('settings.units.title')} />}>
      <ListCard>
        {rows.map(({ quantity, icon, exampleValue }) => (
          <SettingsRow
            key={quantity}
            icon={icon}
            title={t(`profile.quantities.${quantity}`)}
            subtitle={
              exampleValue !== undefined &&
              formatQuantity(quantity, exampleValue)
            }
            trailing={
              <UnitControl
                quantity={quantity}
                units={profile.units}
                onChange={units => saveSettings({ profile: { units } })}
                style={styles.control}
              />
            }
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textMuted">
        {t('settings.units.note')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ control: { width: 144 } });
