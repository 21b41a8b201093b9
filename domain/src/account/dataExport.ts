export const CSV_EXPORT_NAMES = ['diary', 'weight', 'workouts'] as const;

export type CsvExportName = (typeof CSV_EXPORT_NAMES)[number];
