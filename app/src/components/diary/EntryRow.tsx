import { getLoggedFood } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useEditEntries } from '../../hooks/diary/useEditEntries';
import { useFoodFormat } from '../../hooks/foods/useFoodFormat';
import type { StoredRecord } from '../../storage/RecordStore';
import { AppText } from '../AppText';
import { ConfidenceBadge } from '../food/ConfidenceBadge';
import { FoodTile } from '../food/FoodTile';
import { SourceBadge } from '../healthConnect/SourceBadge';
import { Icon } from '../Icon';
import { ListRow } from '../layout/ListRow';
import { Row } from '../layout/Stack';
import { SwipeToDelete } from '../layout/SwipeToDelete';
import { MacroLine } from '../nutrition/MacroLine';
import { Tile } from '../Picture';

type Props = { entry: StoredRecord<'diary_entry'>; onPress: () => void };

function EntryDetails({ entry }: Pick<Props, 'entry'>): ReactNode {
  const { formatAmount } = useFoodFormat();
  const loggedFood = getLoggedFood(entry);
  return (
    <Row isWrapping style={styles.details}>
      <MacroLine
        nutrients={entry}
        prefix={loggedFood ? formatAmount(loggedFood) : undefined}
      />
      {entry.aiConfidence !== null && (
        <ConfidenceBadge confidence={entry.aiConfidence} hasOrigin />
      )}
      {entry.origin === 'health_connect' && (
        <SourceBadge sourceApp={entry.sourceApp} />
      )}
    </Row>
  );
}

export function EntryRow({ entry, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatValue } = useFormat();
  const { deleteEntries } = useEditEntries();
  const { syncState } = entry;
  return (
    <SwipeToDelete onDelete={() => deleteEntries([entry], entry.name)}>
      <ListRow
        leading={
          entry.name === null ? (
            <Tile picture="lightning" />
          ) : (
            <FoodTile food={entry} />
          )
        }
        title={entry.name ?? t('diary.unnamedEntry')}
        subtitle={<EntryDetails entry={entry} />}
        hasChevron={false}
        onPress={onPress}
        value={
          <Row gap={5}>
            {syncState !== 'synced' && (
              <View role="img" aria-label={t(`sync.states.${syncState}`)}>
                {syncState === 'local' ? (
                  <Icon
                    name="cloud-upload-outline"
                    size={16}
                    color="textMuted"
                  />
                ) : (
                  <Icon name="alert-circle-outline" size={16} color="warning" />
                )}
              </View>
            )}
            <AppText variant="label">
              {formatValue('energy', entry.kcal)}
            </AppText>
          </Row>
        }
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({ details: { columnGap: 6, rowGap: 2 } });
