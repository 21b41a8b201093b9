import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import { useWeightFormat } from '../../hooks/weight/useWeightFormat';
import { useTrendEntries } from '../../hooks/weight/useWeightHistory';
import type { TrendEntry } from '../../storage/weightHistory';
import { AppText } from '../AppText';
import { SourceBadge } from '../healthConnect/SourceBadge';
import { ListCardItem } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Row } from '../layout/Stack';

type Props = { header: ReactElement; onEdit: (entry: TrendEntry) => void };
type RowProps = Pick<Props, 'onEdit'> & { entry: TrendEntry };

const PAGE_ENTRY_COUNT = 60;

function EntryRow({ entry, onEdit }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { formatWeight } = useWeightFormat();
  const today = useToday();

  return (
    <ListRow
      title={formatRelativeDate(entry.date, today)}
      subtitle={
        <Row gap={6} isWrapping>
          <AppText variant="caption" color="textMuted">
            {t('weight.trendValue', { weight: formatWeight(entry.trendKg) })}
          </AppText>
          {entry.origin === 'health_connect' && (
            <SourceBadge sourceApp={entry.sourceApp} />
          )}
        </Row>
      }
      value={<AppText variant="label">{formatWeight(entry.kg)}</AppText>}
      onPress={() => onEdit(entry)}
    />
  );
}

/** Every entry, newest first, read as the user scrolls. */
export function WeightEntryList({ header, onEdit }: Props): ReactNode {
  const [limit, setLimit] = useState(PAGE_ENTRY_COUNT);
  const entries = useTrendEntries({ limit });
  const newestFirstEntries = useMemo(() => [...entries].reverse(), [entries]);

  return (
    <FlashList
      data={newestFirstEntries}
      keyExtractor={entry => entry.date}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={entries.length}>
          <EntryRow entry={item} onEdit={onEdit} />
        </ListCardItem>
      )}
      ListHeaderComponent={header}
      // Doubling keeps the total number of rows read linear in the number scrolled.
      onEndReached={() => setLimit(Math.max(limit, entries.length * 2))}
      maintainVisibleContentPosition={{ disabled: true }}
      // The goal sheet is rendered inside the header, so this list receives its taps first.
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingVertical: 4 },
});
