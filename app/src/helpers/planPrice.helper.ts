import type { BasePlanId } from '@sorrel/domain';
import type { OfferPlan } from '../types/billing.type';

const MONTH_COUNTS: Record<BasePlanId, number> = { yearly: 12, monthly: 1 };
const MICROS_PER_UNIT = 1_000_000;

function getMonthlyPrice({ priceMicros, basePlanId }: OfferPlan): number {
  return priceMicros / MICROS_PER_UNIT / MONTH_COUNTS[basePlanId];
}

export function formatMonthlyPrice(plan: OfferPlan, locale: string): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: plan.currencyCode,
  }).format(getMonthlyPrice(plan));
}

/** Relative to the plan with the highest monthly price, and rounded down so that it never overstates. */
export function calculateSavingPercent(
  plan: OfferPlan,
  plans: OfferPlan[],
): number {
  return Math.floor(
    100 * (1 - getMonthlyPrice(plan) / Math.max(...plans.map(getMonthlyPrice))),
  );
}
