import { MAX_NAME_LENGTH, MAX_WORKOUT_NOTES_LENGTH } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/useClock';
import type { WorkoutForm } from '../../hooks/workouts/useWorkoutForm';
import { AppText } from '../AppText';
import { NUMBER_INPUT_PROPS } from '../forms/FormTextField';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { CalendarSheet } from '../overlays/CalendarSheet';
import { Touchable } from '../Touchable';

type Props = { form: WorkoutForm };

function DateField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const label = t('workouts.form.date');
  const text =
    form.date === today
      ? t('common.today')
      : `${formatDate(form.date, 'shortWeekday')} ${formatDate(form.date, 'dayShortMonth')}`;

  return (
    <Column flex={1} gap={5}>
      <AppText aria-hidden variant="small" weight="semibold" color="textMuted">
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsCalendarOpen(true)}
        style={[
          styles.dateButton,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <AppText numberOfLines={1} style={styles.fill}>
          {text}
        </AppText>
        <Icon name="calendar-month-outline" size={20} color="textMuted" />
      </Touchable>
      {isCalendarOpen && (
        <CalendarSheet
          title={label}
          selectedDate={form.date}
          range={form.isDone ? { end: today } : { start: today }}
          onSelect={form.getFieldProps('date').onChangeText}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Column>
  );
}

function NumericField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      {...NUMBER_INPUT_PROPS}
      containerStyle={styles.fill}
      {...props}
    />
  );
}

export function WorkoutTitleField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('workouts.form.title')}
      placeholder={t('workouts.defaultTitle')}
      maxLength={MAX_NAME_LENGTH}
      {...form.getFieldProps('title')}
    />
  );
}

export function WorkoutNotesField({ form }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('workouts.form.notes')}
      placeholder={t('workouts.form.notesPlaceholder')}
      multiline
      maxLength={MAX_WORKOUT_NOTES_LENGTH}
      {...form.getFieldProps('notes')}
    />
  );
}

/** Duration and date, and for a done workout also kcal and start time. */
export function WorkoutTimingFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { getDisplay } = useFormat();
  return (
    <>
      <Row gap={10} align="flex-start">
        <NumericField
          label={t('workouts.form.duration')}
          unitLabel={getDisplay('minutes').unitLabel}
          {...form.getFieldProps('durationMin')}
        />
        {form.isDone ? (
          <NumericField
            label={t('workouts.form.kcal')}
            unitLabel={getDisplay('energy').unitLabel}
            {...form.getFieldProps('kcalBurned')}
          />
        ) : (
          <DateField form={form} />
        )}
      </Row>
      {form.isDone && (
        <Row gap={10} align="flex-start">
          <DateField form={form} />
          <NumericField
            label={t('workouts.form.startTime')}
            {...form.getFieldProps('startTime')}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dateButton: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
