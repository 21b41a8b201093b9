import {
  AGE_RANGE,
  calculateAge,
  isInRange,
  type LocalDate,
  localDateSchema,
} from '@sorrel/domain';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useFormat } from '../../context/FormatContext';
import { FieldError } from '../forms/FieldError';
import { TextField } from '../forms/TextField';
import { Column, Row } from '../layout/Stack';
import { Notice } from '../states/Notice';

type Props = {
  initialDate?: LocalDate;
  today: LocalDate;
  /** Receives `undefined` while the date is incomplete or invalid. */
  onChange: (birthDate: LocalDate | undefined) => void;
};

const DAY = { name: 'day', digitCount: 2 } as const;
const MONTH = { name: 'month', digitCount: 2 } as const;
const YEAR = { name: 'year', digitCount: 4 } as const;
const CENTURIES = ['19', '20'];

type DatePart = typeof DAY | typeof MONTH | typeof YEAR;
type DateTexts = Record<DatePart['name'], string>;
type ParsedBirthDate = {
  birthDate?: LocalDate;
  error?: 'shortYear' | 'invalidDate' | 'ageRange';
};

function listDateParts(locale: string): DatePart[] {
  const isMonthFirst = new Date('2000-12-31T12:00')
    .toLocaleDateString(locale)
    .startsWith('12');
  return isMonthFirst ? [MONTH, DAY, YEAR] : [DAY, MONTH, YEAR];
}

function parseBirthDate(
  { day, month, year }: DateTexts,
  today: LocalDate,
): ParsedBirthDate {
  if (year.length === 2 && !CENTURIES.includes(year)) {
    return { error: 'shortYear' };
  }
  if (day === '' || month === '' || year.length < YEAR.digitCount) {
    return {};
  }
  const { data: birthDate } = localDateSchema.safeParse(
    `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
  if (!birthDate) {
    return { error: 'invalidDate' };
  }
  return isInRange(calculateAge(birthDate, today), AGE_RANGE)
    ? { birthDate }
    : { error: 'ageRange' };
}

export function BirthDateInput({
  initialDate = '',
  today,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormat();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [texts, setTexts] = useState<DateTexts>({
    day: initialDate.slice(8),
    month: initialDate.slice(5, 7),
    year: initialDate.slice(0, 4),
  });
  const { birthDate, error } = parseBirthDate(texts, today);

  return (
    <Column gap={12}>
      <Row gap={10}>
        {listDateParts(locale).map(({ name, digitCount }, index) => (
          <TextField
            key={name}
            ref={input => {
              inputsRef.current[index] = input;
            }}
            label={t(`profile.birthDate.${name}`)}
            placeholder={t(`profile.birthDate.placeholders.${name}`)}
            value={texts[name]}
            onChangeText={text => {
              const nextTexts = { ...texts, [name]: text.replace(/\D/g, '') };
              setTexts(nextTexts);
              onChange(parseBirthDate(nextTexts, today).birthDate);
              if (nextTexts[name].length === digitCount) {
                inputsRef.current[index + 1]?.focus();
              }
            }}
            inputMode="numeric"
            maxLength={digitCount}
            autoFocus={index === 0}
            selectTextOnFocus
            style={styles.input}
            containerStyle={{ flex: digitCount + 2 }}
          />
        ))}
      </Row>
      {error && (
        <FieldError message={t(`profile.birthDate.${error}`, AGE_RANGE)} />
      )}
      {birthDate && (
        <Notice
          tone="primary"
          icon="cake-variant-outline"
          message={t('profile.birthDate.summary', {
            date: formatDate(birthDate, 'withYear'),
            age: calculateAge(birthDate, today),
          })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_VARIANTS.heading, minHeight: 62, textAlign: 'center' },
});
