import { type Exercise, type Muscle, MUSCLES } from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';
import { useProfile } from '../../context/ProfileContext';
import { useTheme } from '../../context/ThemeContext';

type Props = { exercises: Exercise[]; height: number };

const UNSCALED_HEIGHT = 400;
const SECONDARY_FILL = '#3f8560';
const UNTRAINED_FILL = '#475569';

const SLUGS_BY_MUSCLE: Record<Muscle, Slug> = {
  chest: 'chest',
  upper_back: 'upper-back',
  traps: 'trapezius',
  lower_back: 'lower-back',
  shoulders: 'deltoids',
  biceps: 'biceps',
  triceps: 'triceps',
  forearms: 'forearm',
  abs: 'abs',
  obliques: 'obliques',
  glutes: 'gluteal',
  quads: 'quadriceps',
  hamstrings: 'hamstring',
  adductors: 'adductors',
  calves: 'calves',
};
// The library gives an unlisted part a color of its own instead of `defaultFill`.
const OTHER_SLUGS: Slug[] = [
  'ankles',
  'feet',
  'hair',
  'hands',
  'head',
  'knees',
  'neck',
  'tibialis',
];

function MuscleMapContent({ exercises, height }: Props): ReactNode {
  const { colors } = useTheme();
  const { sex } = useProfile();

  function getFill(muscle: Muscle): string {
    if (exercises.some(exercise => exercise.primaryMuscles.includes(muscle))) {
      return colors.primary;
    }
    return exercises.some(exercise =>
      exercise.secondaryMuscles.includes(muscle),
    )
      ? SECONDARY_FILL
      : UNTRAINED_FILL;
  }

  const parts = [
    ...MUSCLES.map(muscle => ({
      slug: SLUGS_BY_MUSCLE[muscle],
      color: getFill(muscle),
    })),
    ...OTHER_SLUGS.map(slug => ({ slug, color: UNTRAINED_FILL })),
  ];
  const bodyProps = {
    data: parts,
    gender: sex,
    scale: height / UNSCALED_HEIGHT,
    border: 'none',
  };
  return (
    <View aria-hidden style={styles.map}>
      <Body {...bodyProps} side="front" />
      <Body {...bodyProps} side="back" />
    </View>
  );
}

/** For a dark card. Decorative: name the muscles in text beside it. */
export const MuscleMap = memo(MuscleMapContent, isEqual);

const styles = StyleSheet.create({
  map: { flexDirection: 'row', pointerEvents: 'none' },
});
