import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type Exercise,
  type ExerciseFilters,
  MAX_NAME_LENGTH,
} from '@sorrel/domain';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout';
import { getExercisePicture } from '../../helpers/exercisePicture.helper';
import { useExerciseFormat } from '../../hooks/exercises/useExerciseFormat';
import { useExerciseSearch } from '../../hooks/exercises/useExerciseSearch';
import { Badge } from '../Badge';
import { TextField } from '../forms/TextField';
import { IconButton } from '../IconButton';
import { ListCardItem } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Column } from '../layout/Stack';
import { Tile } from '../Picture';
import { EmptyState } from '../states/EmptyState';
import { CreateExerciseButton } from './CreateExerciseButton';
import { ExerciseFilterChips } from './ExerciseFilterChips';

type Handlers = {
  /** Also called with an exercise that the user has just created. */
  onPress: (exercise: Exercise) => void;
  /** Adds a details button to each row. */
  onOpenDetails?: (exercise: Exercise) => void;
};
type Props = Handlers & { selectedIds?: string[] };
type RowProps = Handlers & {
  exercise: Exercise;
  isSelected: boolean;
  isRecent: boolean;
};

function ExerciseRow({
  exercise,
  isSelected,
  isRecent,
  onPress,
  onOpenDetails,
}: RowProps): ReactNode {
  const { t } = useTranslation();
  const { describeExercise } = useExerciseFormat();
  return (
    <ListRow
      leading={
        isSelected ? (
          <Column role="img" aria-label={t('common.selected')}>
            <Tile icon="check" color="onPrimary" backgroundColor="primary" />
          </Column>
        ) : (
          <Tile picture={getExercisePicture(exercise)} />
        )
      }
      title={exercise.name}
      badge={isRecent && <Badge tone="neutral" label={t('exercises.recent')} />}
      subtitle={describeExercise(exercise)}
      onPress={() => onPress(exercise)}
      trailing={
        onOpenDetails && (
          <IconButton
            icon="information-outline"
            variant="plain"
            size={36}
            label={t('exercises.about', { name: exercise.name })}
            onPress={() => onOpenDetails(exercise)}
          />
        )
      }
    />
  );
}

function NoResultsState({
  query,
  onCreated,
}: {
  query: string;
  onCreated: Handlers['onPress'];
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      picture="magnifier"
      title={t('exercises.emptyTitle')}
      message={t('exercises.emptyMessage')}
    >
      <CreateExerciseButton
        label={t('exercises.custom.create')}
        initialName={query.trim()}
        onCreated={onCreated}
      />
    </EmptyState>
  );
}

/** Search, filters and the virtualized results. */
export function ExerciseBrowser({
  selectedIds = [],
  ...handlers
}: Props): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<ExerciseFilters>({});
  const { exercises, recentIds } = useExerciseSearch(query, filters);
  const listRef = useRef<FlashListRef<Exercise>>(null);

  useEffect(
    () => listRef.current?.scrollToTop({ animated: false }),
    [query, filters],
  );

  return (
    <>
      <Column gap={10} style={styles.controls}>
        <TextField
          label={t('exercises.search')}
          placeholder={t('exercises.search')}
          isLabelHidden
          icon="magnify"
          autoCorrect={false}
          selectTextOnFocus
          maxLength={MAX_NAME_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
        <ExerciseFilterChips filters={filters} onChange={setFilters} />
      </Column>
      <FlashList
        ref={listRef}
        data={exercises}
        keyExtractor={exercise => exercise.id}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} itemCount={exercises.length}>
            <ExerciseRow
              {...handlers}
              exercise={item}
              isSelected={selectedIds.includes(item.id)}
              isRecent={recentIds.has(item.id)}
            />
          </ListCardItem>
        )}
        ListEmptyComponent={
          <NoResultsState query={query} onCreated={handlers.onPress} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    paddingBottom: 12,
  },
  list: { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING },
});
