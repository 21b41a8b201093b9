import { type Exercise, getCatalogExercise } from '@sorrel/domain';
import { chunk } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PictureName } from '../../assets/pictures.data';
import { getExercisePicture } from '../../helpers/exercisePicture.helper';
import { AppText } from '../AppText';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { OptionTile } from '../forms/OptionTile';
import { Column, Row } from '../layout/Stack';
import { Picture } from '../Picture';

/** `null` is strength training without named exercises. */
type Props = {
  activity: Exercise | null;
  onSelect: (activity: Exercise | null) => void;
};
type OptionProps = {
  label: string;
  picture: PictureName;
  isSelected: boolean;
  onPress: () => void;
};

const COMMON_ACTIVITIES: Exercise[] = [
  'walking',
  'running',
  'cycling',
  'swimming',
  'hiking',
  'yoga',
].map(getCatalogExercise);
const COLUMN_COUNT = 4;

function ActivityOption({
  label,
  picture,
  isSelected,
  onPress,
}: OptionProps): ReactNode {
  return (
    <OptionTile
      role="radio"
      isSelected={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <Picture name={picture} size={36} />
      <AppText
        variant="caption"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </AppText>
    </OptionTile>
  );
}

export function ActivityGrid({ activity, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOtherActivity =
    activity !== null && !COMMON_ACTIVITIES.includes(activity);
  const options: OptionProps[] = [
    ...COMMON_ACTIVITIES.map(exercise => ({
      label: exercise.name,
      picture: getExercisePicture(exercise),
      isSelected: exercise === activity,
      onPress: () => onSelect(exercise),
    })),
    {
      label: t('exercises.categories.strength'),
      picture: 'lifting',
      isSelected: activity === null,
      onPress: () => onSelect(null),
    },
    {
      label: isOtherActivity ? activity.name : t('workouts.activity.other'),
      picture: isOtherActivity ? getExercisePicture(activity) : 'magnifier',
      isSelected: isOtherActivity,
      onPress: () => setIsPickerOpen(true),
    },
  ];

  return (
    <Column gap={8}>
      {chunk(options, COLUMN_COUNT).map((rowOptions, rowIndex) => (
        <Row key={rowIndex}>
          {rowOptions.map((option, index) => (
            <ActivityOption key={index} {...option} />
          ))}
        </Row>
      ))}
      {isPickerOpen && (
        <ExercisePicker
          title={t('workouts.activity.choose')}
          isSingleChoice
          onSelect={([exercise]) => onSelect(exercise ?? null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: 2 },
});
