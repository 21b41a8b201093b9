import { Eta } from 'eta';
import { PAGES_DIRECTORY } from '../../paths.ts';

type TemplateName =
  'privacy' | 'deletionEmail' | 'deletionCode' | 'deletionResult';

const eta = new Eta({ views: PAGES_DIRECTORY, cache: true });

/** A template's `<%= %>` tags escape their values. */
export function renderPage(templateName: TemplateName, values: object): string {
  return eta.render(templateName, values);
}
