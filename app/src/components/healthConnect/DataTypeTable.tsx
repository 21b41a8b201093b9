import {
  HEALTH_DATA_TYPES,
  HEALTH_DIRECTIONS,
  type HealthDataType,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useHealthSyncEngine } from '../../context/HealthConnectContext';
import { useHealthAction } from '../../hooks/healthConnect/useHealthAction';
import {
  useDeniedToggles,
  useHealthSync,
  useImportedCount,
} from '../../hooks/healthConnect/useHealthSync';
import { AppText } from '../AppText';
import { CARD_PADDING } from '../Card';
import { Toggle } from '../forms/Toggle';
import type { IconName } from '../Icon';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Row } from '../layout/Stack';
import { Tile } from '../Picture';

const ICONS: Record<HealthDataType, IconName> = {
  weight: 'scale-bathroom',
  workouts: 'dumbbell',
  nutrition: 'food-apple-outline',
};

function useSubtitle(dataType: HealthDataType): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const importedCount = useImportedCount(dataType);
  const [deniedToggle, otherDeniedToggle] = useDeniedToggles().filter(
    toggle => toggle.dataType === dataType,
  );

  if (deniedToggle) {
    return t(
      `healthConnect.notAllowed.${otherDeniedToggle ? 'both' : deniedToggle.direction}`,
    );
  }
  return importedCount > 0
    ? t('healthConnect.imported', { amount: formatNumber(importedCount) })
    : t(`healthConnect.dataTypes.${dataType}.hint`);
}

function DataTypeRow({ dataType }: { dataType: HealthDataType }): ReactNode {
  const { t } = useTranslation();
  const engine = useHealthSyncEngine();
  const runAction = useHealthAction();
  const healthSync = useHealthSync();

  return (
    <ListRow
      leading={<Tile icon={ICONS[dataType]} />}
      title={t(`healthConnect.dataTypes.${dataType}.title`)}
      subtitle={useSubtitle(dataType)}
      trailing={HEALTH_DIRECTIONS.map(direction => (
        <Toggle
          key={direction}
          label={t(`healthConnect.directions.${direction}.toggle`, {
            dataType: t(`healthConnect.dataTypes.${dataType}.noun`),
          })}
          isOn={healthSync[direction][dataType]}
          isDisabled={!healthSync.enabled}
          onChange={isOn =>
            runAction(() => engine.setToggle({ dataType, direction }, isOn))
          }
        />
      ))}
    />
  );
}

/** A read and a write toggle for each data type. */
export function DataTypeTable(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <Row aria-hidden justify="flex-end" style={styles.header}>
        {HEALTH_DIRECTIONS.map(direction => (
          <AppText
            key={direction}
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.columnTitle}
          >
            {t(`healthConnect.directions.${direction}.title`)}
          </AppText>
        ))}
      </Row>
      {HEALTH_DATA_TYPES.map(dataType => (
        <DataTypeRow key={dataType} dataType={dataType} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  columnTitle: { minWidth: MIN_TOUCH_SIZE },
});
