import { compact } from 'es-toolkit';

/** "5 exercises · 45 min", without the details that are empty. */
export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return compact(details).join(' · ');
}
