import {
  type ChallengeDefinition,
  type ChallengeType,
  createChallengeRange,
  type DateRange,
  getMaxChallengeTarget,
  parseDecimal,
  suggestChallengeTarget,
} from '@sorrel/domain';
import { clamp, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../useClock';
import { useNumberFields } from '../useNumberFields';

/** Until `targetText` is set, the target follows `type` and the dates. */
type Values = DateRange & { type: ChallengeType; targetText?: string };

export type ChallengeDraft = Required<Values> & {
  isDirty: boolean;
  targetError: string | undefined;
  /** Undefined while the target is invalid. */
  definition: ChallengeDefinition | undefined;
  updateValues: (changes: Partial<Values>) => void;
  stepTarget: (direction: -1 | 1) => void;
};

const DEFAULT_DAY_COUNT = 14;

export function useChallengeDraft(): ChallengeDraft {
  const today = useToday();
  const { locale } = useFormat();
  const [initialValues] = useState<Values>({
    type: 'workouts',
    ...createChallengeRange(today, DEFAULT_DAY_COUNT, today),
  });
  const [values, setValues] = useState(initialValues);
  const {
    type,
    start,
    end,
    targetText = String(suggestChallengeTarget(type, values)),
  } = values;
  const maxTarget = getMaxChallengeTarget(type, values);
  const fields = useNumberFields({
    target: {
      quantity: 'count',
      range: { min: 1, max: maxTarget },
      isInteger: true,
    },
  });
  const target = fields.target.schema.safeParse(targetText);

  return {
    ...values,
    targetText,
    isDirty: !isEqual(values, initialValues),
    targetError: target.error?.issues[0]?.message,
    definition: target.success
      ? { type, start, end, target: target.data }
      : undefined,
    updateValues: changes => setValues({ ...values, ...changes }),
    stepTarget(direction) {
      const nextTarget =
        Math.round(parseDecimal(targetText, locale) ?? 0) + direction;
      setValues({
        ...values,
        targetText: String(clamp(nextTarget, 1, maxTarget)),
      });
    },
  };
}
