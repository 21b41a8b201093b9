import type { LocalDate } from '@sorrel/domain';
import { orderBy, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useDependencies } from '../../context/AppContext';
import { useFormat } from '../../context/FormatContext';
import type { StoredRecord } from '../../storage/RecordStore';
import { useRecords } from '../useRecords';
import { useWriteRecords } from '../useWriteRecords';

type WaterLogs = {
  /** Newest first. */
  logs: StoredRecord<'water_log'>[];
  totalMl: number;
  addWater: (ml: number) => boolean;
  deleteLog: (log: StoredRecord<'water_log'>) => void;
};

export function useWaterLogs(date: LocalDate): WaterLogs {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { clock } = useDependencies();
  const writeRecords = useWriteRecords();
  const logs = useRecords('water_log', { range: { start: date, end: date } });

  return {
    logs: orderBy(logs, ['at'], ['desc']),
    totalMl: sumBy(logs, log => log.ml),
    addWater: ml =>
      writeRecords(
        [
          {
            type: 'water_log',
            id: createUuid(),
            data: { date, ml, at: new Date(clock.getNowMs()).toISOString() },
          },
        ],
        {
          undoMessage: t('water.added', {
            amount: formatQuantity('volume', ml),
          }),
        },
      ),
    deleteLog: ({ id, ml }) =>
      writeRecords([{ type: 'water_log', id, data: null }], {
        undoMessage: t('water.deleted', {
          amount: formatQuantity('volume', ml),
        }),
      }),
  };
}
