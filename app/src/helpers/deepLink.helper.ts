import { MEALS } from '@sorrel/domain';

const DEEP_LINKS = [
  'home',
  'photo',
  'barcode',
  'weight',
  'workouts',
  ...MEALS,
] as const;
export type DeepLink = (typeof DEEP_LINKS)[number];

export function buildDeepLinkUrl(link: DeepLink): string {
  return `sorrel://${link}`;
}

/** Ignores a trailing slash, a query and a fragment. Returns `null` for an unknown `url`. */
export function parseDeepLinkUrl(url: string): DeepLink | null {
  const baseUrl = url.replace(/\/?([?#].*)?$/, '');
  return DEEP_LINKS.find(link => buildDeepLinkUrl(link) === baseUrl) ?? null;
}
