import { currencyOfCountry } from '../../../domain/localCurrency';
import { LANGUAGES } from '../../../domain/model/people';
import type { Category } from '../../../domain/roles';
import { createDraft } from './drafting/drafts';
import { parseDescription } from './drafting/parseDescription';

/**
 * Drafts the needs of the event in `description`, with notes in the language of `locale`. Caps are
 * in minor units of the currency that `description` names, or else of the currency of `locale`.
 */
export function draftNeeds(
  description: string,
  locale: string,
): { category: Category; note: string; budgetCap?: number }[] {
  const { language, region = '' } = new Intl.Locale(locale).maximize();
  const { needs } = createDraft(
    parseDescription(description, currencyOfCountry(region)),
    LANGUAGES.find(supported => supported === language) ?? 'en',
  );
  return needs.map(({ category, note, budgetCap }) =>
    budgetCap === null ? { category, note } : { category, note, budgetCap },
  );
}
