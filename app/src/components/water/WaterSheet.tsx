import { zodResolver } from '@hookform/resolvers/zod';
import {
  convertToMetric,
  getLocalTime,
  type LocalDate,
  type Units,
  WATER_LOG_ML_RANGE,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { RADII } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useTheme } from '../../context/ThemeContext';
import { useNumberFields } from '../../hooks/useNumberFields';
import { useWaterLogs } from '../../hooks/water/useWaterLogs';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormNumberField } from '../forms/FormTextField';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Row } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import { Tile } from '../Picture';
import { Touchable } from '../Touchable';
import { WaterProgress } from './WaterProgress';

type Props = { date: LocalDate; onClose: () => void };

const PRESETS: ({ icon: IconName } & Record<Units['volume'], number>)[] = [
  { icon: 'coffee-outline', ml: 150, fl_oz: 6 },
  { icon: 'cup-water', ml: 330, fl_oz: 12 },
  { icon: 'bottle-soda-outline', ml: 500, fl_oz: 16 },
  { icon: 'bottle-wine-outline', ml: 750, fl_oz: 24 },
];

function PresetButtons({ onAdd }: { onAdd: (ml: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units, formatQuantity } = useFormat();

  return (
    <Row>
      {PRESETS.map(preset => {
        const ml = Math.round(
          convertToMetric(preset[units.volume], units.volume),
        );
        const amount = formatQuantity('volume', ml);
        return (
          <Touchable
            key={ml}
            aria-label={t('water.add', { amount })}
            onPress={() => onAdd(ml)}
            style={[styles.preset, { backgroundColor: colors.waterContainer }]}
          >
            <Icon name={preset.icon} size={28} color="water" />
            <AppText variant="small" weight="semibold">
              {amount}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

function WaterLogList({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatTime } = useFormat();
  const { timeZone } = useProfile();
  const { logs, deleteLog } = useWaterLogs(date);
  const tile = (
    <Tile
      icon="water-outline"
      size={36}
      color="water"
      backgroundColor="waterContainer"
    />
  );

  return (
    <ListCard>
      {logs.length === 0 && (
        <ListRow
          leading={tile}
          title={t('water.empty.title')}
          subtitle={t('water.empty.message')}
        />
      )}
      {logs.map(log => {
        const amount = formatQuantity('volume', log.ml);
        return (
          <ListRow
            key={log.id}
            leading={tile}
            title={amount}
            value={formatTime(getLocalTime(Date.parse(log.at), timeZone))}
            trailing={
              <IconButton
                icon="trash-can-outline"
                variant="plain"
                size={36}
                label={t('water.delete', { amount })}
                onPress={() => deleteLog(log)}
              />
            }
          />
        );
      })}
    </ListCard>
  );
}

export function WaterSheet({ date, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { totalMl, addWater } = useWaterLogs(date);
  const fields = useNumberFields({
    ml: { quantity: 'volume', range: WATER_LOG_ML_RANGE, isInteger: true },
  });
  const form = useForm({
    defaultValues: { ml: '' },
    resolver: zodResolver(z.object({ ml: fields.ml.schema })),
  });

  const submitForm = form.handleSubmit(({ ml }) => {
    if (addWater(ml)) {
      form.reset();
    }
  });

  return (
    <Sheet
      title={t('water.title')}
      header={<WaterProgress date={date} totalMl={totalMl} />}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <PresetButtons onAdd={addWater} />
      <FormNumberField
        control={form.control}
        name="ml"
        label={t('water.otherAmount')}
        placeholder={t('water.otherAmount')}
        isLabelHidden
        unitLabel={fields.ml.unitLabel}
        onSubmitEditing={submitForm}
        trailing={
          <Button
            label={t('common.add')}
            variant="text"
            isCompact
            onPress={submitForm}
          />
        }
      />
      <WaterLogList date={date} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preset: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    borderRadius: RADII.field,
  },
});
