import { useEffect } from 'react';
import { create } from 'zustand';
import type { Language, User } from '../../../domain/model/people';
import { postMark, useOutbox } from '../../store/outbox';
import { usePreferences } from '../../store/preferences';

/** A choice that no account has been told of. One made on Welcome waits here for the sign-in. */
const useChoice = create<{ chosen: Language | null }>(() => ({ chosen: null }));

export function chooseLanguage(language: Language): void {
  usePreferences.setState({ language });
  useChoice.setState({ chosen: language });
}

const choiceIsQueued = () =>
  useOutbox
    .getState()
    .parcels.some(({ action, input }) => action === 'mark' && 'language' in input.fields);

/**
 * Keeps the phone's language and the account's, which mail and texts use, the same. A choice made
 * on this phone goes to the account. Otherwise the phone follows the account.
 */
export function useLanguageInStep(me: User | null): void {
  const chosen = useChoice(state => state.chosen);
  const { id, language } = me ?? {};

  useEffect(() => {
    if (!id || !chosen) return;
    void postMark({ collection: 'users', id, fields: { language: chosen } });
    useChoice.setState({ chosen: null });
  }, [id, chosen]);

  useEffect(() => {
    // An unchanged language is stored too, so that the next launch need not read the device's.
    if (language && !choiceIsQueued()) usePreferences.setState({ language });
  }, [language]);
}
