// The records that cross the bridge to and from Health Connect. Instants are epoch milliseconds.

/** `null` is unknown. `totalCarbsG` includes fiber, unlike a diary entry's `carbs`. */
type NutritionValues = {
  type: 'nutrition';
  name: string | null;
  mealType: number;
  kcal: number | null;
  proteinG: number | null;
  totalCarbsG: number | null;
  fatG: number | null;
  fiberG: number | null;
};
type WeightValues = { type: 'weight'; kg: number };
type ExerciseValues = {
  type: 'exercise';
  exerciseType: number;
  title: string | null;
};
type ActiveEnergyValues = { type: 'activeEnergy'; kcal: number };
type ExportedNutritionValues = NutritionValues & {
  sugarsG: number | null;
  saturatedFatG: number | null;
  sodiumG: number | null;
};

/** A weight is instantaneous, so its `endMs` equals its `startMs`. */
type Interval = { startMs: number; endMs: number };

type ReadMetadata = Interval & {
  /** Assigned by Health Connect; differs between phones. */
  id: string;
  /** The package name of the app that wrote the record. */
  dataOrigin: string;
  clientRecordId: string | null;
  zoneOffsetSeconds: number | null;
};

export type WriteMetadata = {
  clientRecordId: string;
  clientRecordVersion: number;
  timeZone: string;
};

export type WeightRecord = ReadMetadata & WeightValues;
export type ExerciseRecord = ReadMetadata & ExerciseValues;
export type NutritionRecord = ReadMetadata & NutritionValues;
export type HealthRecord = WeightRecord | ExerciseRecord | NutritionRecord;

export type HealthRecordInput = WriteMetadata &
  Interval &
  (
    WeightValues | ExerciseValues | ActiveEnergyValues | ExportedNutritionValues
  );

export type HealthRecordType = HealthRecordInput['type'];

/** What one app recorded over an interval; `null` when it wrote no such record. */
export type EnergyTotals = {
  activeKcal: number | null;
  totalKcal: number | null;
};

/** The values of Health Connect's `MealType`; 0 is unknown. */
export const MEAL_TYPES = { breakfast: 1, lunch: 2, dinner: 3, snacks: 4 };
