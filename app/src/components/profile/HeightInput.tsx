import {
  convertFromMetric,
  convertToMetric,
  HEIGHT_CM_RANGE,
  INCHES_PER_FOOT,
  isInRange,
  parseDecimal,
} from '@sorrel/domain';
import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { FieldError } from '../forms/FieldError';
import { Ruler } from '../forms/Ruler';
import { Column, Row } from '../layout/Stack';
import { LargeNumberInput } from './LargeNumberInput';
import { RulerInput } from './RulerInput';

type Props = {
  initialCm?: number;
  /** Receives `undefined` while the text is invalid. */
  onChange: (heightCm: number | undefined) => void;
};
type HeightTexts = { feet: string; inches: string };

const INCH_RANGE = {
  min: Math.ceil(convertFromMetric(HEIGHT_CM_RANGE.min, 'in')),
  max: Math.floor(convertFromMetric(HEIGHT_CM_RANGE.max, 'in')),
};

function splitInches(totalInches: number): HeightTexts {
  return {
    feet: String(Math.floor(totalInches / INCHES_PER_FOOT)),
    inches: String(totalInches % INCHES_PER_FOOT),
  };
}

function parseTotalInches(texts: HeightTexts, locale: string): number | null {
  const feet = parseDecimal(texts.feet, locale);
  const inches = parseDecimal(texts.inches || '0', locale);
  return feet === null || inches === null
    ? null
    : feet * INCHES_PER_FOOT + inches;
}

function convertToValidCm(totalInches: number | null): number | undefined {
  return totalInches !== null && isInRange(totalInches, INCH_RANGE)
    ? convertToMetric(totalInches, 'in')
    : undefined;
}

function FeetAndInchesInput({ initialCm, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { locale, formatQuantity } = useFormat();
  const [texts, setTexts] = useState(
    initialCm
      ? splitInches(Math.round(convertFromMetric(initialCm, 'in')))
      : { feet: '', inches: '' },
  );
  const totalInches = parseTotalInches(texts, locale);
  const formatInches = (inches: number): string =>
    formatQuantity('height', convertToMetric(inches, 'in'));

  function handleTextsChange(nextTexts: HeightTexts): void {
    setTexts(nextTexts);
    onChange(convertToValidCm(parseTotalInches(nextTexts, locale)));
  }

  return (
    <Column gap={8}>
      <Row justify="center">
        <LargeNumberInput
          label={t('profile.feet')}
          value={texts.feet}
          unitLabel={t('common.units.ft')}
          onChangeText={feet => handleTextsChange({ ...texts, feet })}
        />
        <LargeNumberInput
          label={t('profile.inches')}
          value={texts.inches}
          unitLabel={t('common.units.in')}
          onChangeText={inches => handleTextsChange({ ...texts, inches })}
        />
      </Row>
      {convertToValidCm(totalInches) === undefined && (
        <FieldError
          align="center"
          message={t('profile.heightRange', {
            min: formatInches(INCH_RANGE.min),
            max: formatInches(INCH_RANGE.max),
          })}
        />
      )}
      <Ruler
        selectedTick={clamp(
          Math.round(totalInches ?? 0),
          INCH_RANGE.min,
          INCH_RANGE.max,
        )}
        tickRange={INCH_RANGE}
        ticksPerLabel={INCHES_PER_FOOT}
        formatLabel={tick =>
          `${tick / INCHES_PER_FOOT} ${t('common.units.ft')}`
        }
        onSelect={tick => handleTextsChange(splitInches(tick))}
      />
    </Column>
  );
}

export function HeightInput({ initialCm, onChange }: Props): ReactNode {
  const { units } = useFormat();
  if (units.height === 'in') {
    return <FeetAndInchesInput initialCm={initialCm} onChange={onChange} />;
  }
  return (
    <RulerInput
      quantity="height"
      range={HEIGHT_CM_RANGE}
      initialValue={initialCm}
      onChange={onChange}
    />
  );
}
