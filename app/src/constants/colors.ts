const graphicColors = {
  brand: '#43b05c',
  proteinGraphic: '#8b5cf6',
  carbsGraphic: '#f59e0b',
  fatGraphic: '#14b8a6',
  waterGraphic: '#3b82f6',
  mutedGraphic: '#94a3b8',
  darkCard: '#1e293b',
  transparent: 'transparent',
};

export const lightColors = {
  ...graphicColors,
  background: '#f7faf8',
  surface: '#ffffff',
  border: '#e5efe8',
  outline: '#cbd5e1',
  scrim: 'rgba(15, 23, 42, 0.48)',
  text: '#0f172a',
  textMuted: '#5b6778',
  primary: '#047857',
  onPrimary: '#ffffff',
  primaryContainer: '#e3f8ea',
  progressTrack: '#e9f0eb',
  water: '#2563eb',
  waterContainer: '#eaf2ff',
  waterTrack: '#c9dcfc',
  warning: '#92400e',
  warningContainer: '#fef3d7',
  warningSurface: '#fffbf0',
  danger: '#dc2626',
  onDanger: '#ffffff',
  protein: '#7c3aed',
  carbs: '#b45309',
  fat: '#0f766e',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...graphicColors,
  background: '#0b1220',
  surface: '#151f30',
  border: '#243146',
  outline: '#475569',
  scrim: 'rgba(0, 0, 0, 0.64)',
  text: '#f1f5f9',
  textMuted: '#9aa9bd',
  primary: '#5fd27a',
  onPrimary: '#052e1c',
  primaryContainer: '#16352a',
  progressTrack: '#243146',
  water: '#7db2ff',
  waterContainer: '#142744',
  waterTrack: '#1d3a68',
  warning: '#fcd34d',
  warningContainer: '#3a2c0c',
  warningSurface: '#211d14',
  danger: '#f87171',
  onDanger: '#2a0a0a',
  protein: '#b9a2ff',
  carbs: '#fbbf24',
  fat: '#5eead4',
};

/** For content on the dark card, in both themes. */
export const darkCardColors: Colors = {
  ...darkColors,
  background: graphicColors.darkCard,
  surface: '#334155',
  border: '#3a4860',
  outline: '#64748b',
  text: '#f5fef2',
  textMuted: '#b4c0d0',
  progressTrack: '#3a4860',
};
