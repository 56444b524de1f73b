/*
 * The first `Intl` call of a process loads locale and time zone data, which is slow. Home's first
 * frame therefore uses the results of the last run, as it uses that run's rows.
 */
import { AppState } from 'react-native';
import {
  getComputedIntlResults,
  restoreIntlResults,
  type IntlResults,
} from '../../../domain/intlCache';
import { readCache, writeCache } from './cache';

const CACHE_NAME = 'intlResults';

/** Call this after `openCache`. */
export function loadIntlResults(): void {
  restoreIntlResults(readCache<IntlResults>(CACHE_NAME) ?? {});
}

/** Saves the results whenever the app leaves the foreground. Returns an unsubscribe function. */
export function saveIntlResultsInBackground(): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state !== 'active') writeCache(CACHE_NAME, getComputedIntlResults());
  });
  return () => subscription.remove();
}
