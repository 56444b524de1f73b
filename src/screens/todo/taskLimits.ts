export const COLLAPSED_TASK_COUNT = 3;
export const SHOW_MORE_FACTOR = 3;

/** The extra row tells whether a list has more than `shownCount` rows. */
export const getQueryLimit = (shownCount: number) => shownCount + 1;

/** The query limit after each press of Show more. The last exceeds the rows of a cache entry. */
export const QUERY_LIMITS = [0, 1, 2, 3, 4, 5].map(pressCount =>
  getQueryLimit(COLLAPSED_TASK_COUNT * SHOW_MORE_FACTOR ** pressCount),
);
