import {
  type Exercise,
  findCatalogExercise,
  type Muscle,
} from '@sorrel/domain';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { AppText } from '../AppText';
import { Card, DarkCard } from '../Card';
import { Icon } from '../Icon';
import { SectionHeader } from '../layout/SectionHeader';
import { Column, Row } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import { ExerciseProgress } from './ExerciseProgress';
import { MuscleMap } from './MuscleMap';

type Props = { exercise: Exercise };

function MusclesCard({ exercise }: Props): ReactNode {
  const { t } = useTranslation();
  const level = findCatalogExercise({
    exerciseId: exercise.id,
    name: exercise.name,
  })?.level;
  const formatMuscles = (muscles: Muscle[]): string =>
    muscles.map(muscle => t(`exercises.muscles.${muscle}`)).join(', ');
  const facts = [
    {
      label: t('exercises.details.primaryMuscles'),
      text: formatMuscles(exercise.primaryMuscles),
    },
    {
      label: t('exercises.details.secondaryMuscles'),
      text: formatMuscles(exercise.secondaryMuscles),
    },
    {
      label: t('exercises.filters.equipment'),
      text:
        exercise.equipment
          .map(item => t(`exercises.equipment.${item}`))
          .join(', ') || t('exercises.equipment.none'),
    },
  ].filter(({ text }) => text !== '');

  return (
    <DarkCard>
      <Row>
        <Column flex={1} gap={8}>
          <AppText variant="caption" weight="semibold" color="primary">
            {joinDetails(
              t(`exercises.categories.${exercise.category}`),
              level && t(`exercises.levels.${level}`),
            )}
          </AppText>
          {facts.map(({ label, text }) => (
            <Column key={label} accessible>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
              <AppText variant="label">{capitalize(text)}</AppText>
            </Column>
          ))}
        </Column>
        <MuscleMap exercises={[exercise]} height={164} />
      </Row>
    </DarkCard>
  );
}

export function ExerciseDetails({ exercise }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MusclesCard exercise={exercise} />
      {exercise.cues.length > 0 && (
        <>
          <SectionHeader title={t('exercises.details.cues')} />
          <Card style={styles.cues}>
            {exercise.cues.map(cue => (
              <Row key={cue} align="flex-start">
                <Icon name="check" size={20} color="primary" />
                <AppText style={styles.cue}>{cue}</AppText>
              </Row>
            ))}
          </Card>
        </>
      )}
      <ExerciseProgress exercise={exercise} />
    </>
  );
}

export function ExerciseSheet({
  exercise,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={exercise.name} onClose={onClose}>
      <ExerciseDetails exercise={exercise} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cues: { gap: 8 },
  cue: { flex: 1 },
});
