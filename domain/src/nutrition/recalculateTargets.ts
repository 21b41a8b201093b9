import type { LocalDate } from '../dates/localDate.ts';
import { calculateTargets, type TargetInputs } from './calculateTargets.ts';
import type { Targets } from './targets.ts';

const CALCULATED_FIELDS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;

/** Keeps the water target and `adjustForActivity`. Returns `null` when nothing would change. */
export function recalculateTargets(
  currentTargets: Targets,
  inputs: TargetInputs,
  today: LocalDate,
): Targets | null {
  const { waterMl, adjustForActivity } = currentTargets;
  const targets = {
    ...calculateTargets(inputs, today),
    waterMl,
    adjustForActivity,
  };
  return CALCULATED_FIELDS.every(
    field => targets[field] === currentTargets[field],
  )
    ? null
    : targets;
}
