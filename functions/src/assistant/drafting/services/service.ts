import type { Language } from '../../../../../domain/model/people';
import type { Category } from '../../../../../domain/roles';

export interface Service {
  category: Category;
  /** The typical cost relative to other services. A budget is split in proportion to it. */
  costWeight: number;
  /** Services in one group are alternatives: a requested band replaces the default DJ. */
  group?: 'meal' | 'bar' | 'music' | 'act' | 'decor' | 'promotion';
  /** Excluding a generic service, as in "no music", excludes its whole group or category. */
  genericFor?: 'group' | 'category';
  /** Whether the need's note states the guest count. */
  isSizedByGuests?: true;
  /** Comma-separated. The note uses the name that the description has, or else the first. */
  names: Record<Language, string>;
  /** Comma-separated terms, in every language, that identify the service but cannot be a note. */
  aliases?: string;
}
