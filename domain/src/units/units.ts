import { z } from 'zod';

export const unitsSchema = z.object({
  weight: z.enum(['kg', 'lb']),
  /** `in` is displayed as feet and inches. */
  height: z.enum(['cm', 'in']),
  volume: z.enum(['ml', 'fl_oz']),
  energy: z.enum(['kcal', 'kj']),
});

export type Units = z.infer<typeof unitsSchema>;
export type Unit = Units[keyof Units];

export const METRIC_UNITS: Units = {
  weight: 'kg',
  height: 'cm',
  volume: 'ml',
  energy: 'kcal',
};
export const INCHES_PER_FOOT = 12;

/** The size of each unit in the stored unit of its quantity: kg, cm, ml or kcal. */
const METRIC_FACTORS: Record<Unit, number> = {
  kg: 1,
  lb: 0.45359237,
  cm: 1,
  in: 2.54,
  ml: 1,
  fl_oz: 29.5735295625,
  kcal: 1,
  kj: 1 / 4.184,
};

export function convertToMetric(value: number, unit: Unit): number {
  return value * METRIC_FACTORS[unit];
}

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / METRIC_FACTORS[unit];
}
