import isEqual from 'fast-deep-equal';
import { writeCache } from '../storage/cache';
import type { Entry, ListSource, Range, Source, WatchRange } from './sources';

interface Page<Row> {
  range: Range;
  /** Undefined until the server has answered. */
  entries?: Entry<Row>[];
  unsubscribe(): void;
}

interface Subscriber<Row> {
  rowCount: number;
  onData(rows: Row[]): void;
  onError(error: unknown): void;
}

/**
 * The first rows of a list, like `list.first`, except that growing reads only the added rows.
 *
 * Each page is one listener. It starts after a fixed boundary: the position that the previous
 * page's last row had when the page was added. Every position therefore belongs to one page.
 */
export class ListWindow<Row> {
  private pages: Page<Row>[] = [];
  private requestedRowCounts = new Set<number>();
  private reportedRows?: Row[];
  private watchRange?: WatchRange<Row>;
  private subscriber?: Subscriber<Row>;
  private updateTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly list: ListSource<Row>,
    private readonly minPageSize: number,
  ) {}

  /** The first `rowCount` rows. Only one source of a window may be watched at a time. */
  getSource(rowCount: number): Source<Row[]> {
    this.requestedRowCounts.add(rowCount);
    return {
      key: this.list.first(rowCount).key,
      watch: (onData, onError) => {
        this.subscriber = { rowCount, onData, onError };
        this.scheduleUpdate();
        return () => {
          this.subscriber = undefined;
          // To grow, React unsubscribes and resubscribes in one task. The pages outlive that.
          queueMicrotask(() => {
            if (!this.subscriber) this.closePages();
          });
        };
      },
    };
  }

  /**
   * A row that moves between two pages arrives as two callbacks, each in an SDK timer, so the update
   * waits for both. `onSnapshotsInSync` could come first: React Native does not order equal timers.
   */
  private scheduleUpdate() {
    clearTimeout(this.updateTimer);
    if (this.pages.length > 1) this.updateTimer = setTimeout(() => this.updatePages());
    else this.updatePages();
  }

  /** Reports the rows if the pages hold them all, and otherwise opens the listeners that will. */
  private updatePages() {
    if (!this.subscriber) return;
    const { rowCount, onData } = this.subscriber;
    this.pages = this.pages.map((page, index) => this.alignPage(page, this.pages[index + 1]));
    if (this.pages.some(page => !page.entries)) return;

    const entries = this.pages.flatMap(page => page.entries ?? []);
    const lastPage = this.pages.at(-1);
    const mayHaveMore = !lastPage || lastPage.entries?.length === lastPage.range.limit;
    if (entries.length < rowCount && mayHaveMore) {
      const limit = Math.max(rowCount - entries.length, this.minPageSize);
      this.pages.push(this.openPage({ startAfter: entries.at(-1), limit }));
    } else {
      const rows = entries.slice(0, rowCount).map(({ row }) => row);
      this.updateSmallerCacheEntries(rows, rowCount);
      this.reportedRows = rows;
      onData(rows);
    }
  }

  /** The subscriber caches only `rowCount`, and the next visit reads the smaller entries first. */
  private updateSmallerCacheEntries(rows: Row[], rowCount: number) {
    for (const count of this.requestedRowCounts) {
      const firstRows = rows.slice(0, count);
      if (count < rowCount && !isEqual(firstRows, this.reportedRows?.slice(0, count)))
        writeCache(this.list.first(count).key, firstRows);
    }
  }

  /**
   * Returns a page that ends where `nextPage` starts. Once rows enter or leave a page with a limit,
   * it leaves a gap or overlaps, so it is reopened with the boundary as its end and no limit.
   */
  private alignPage(page: Page<Row>, nextPage?: Page<Row>): Page<Row> {
    const boundary = nextPage?.range.startAfter;
    if (!boundary || page.range.endAt || page.entries?.at(-1) === boundary) return page;
    page.unsubscribe();
    return this.openPage({ startAfter: page.range.startAfter, endAt: boundary });
  }

  private openPage(range: Range): Page<Row> {
    this.watchRange ??= this.list.createRangeWatcher();
    const page: Page<Row> = {
      range,
      unsubscribe: this.watchRange(
        range,
        entries => {
          page.entries = entries;
          this.scheduleUpdate();
        },
        error => {
          this.closePages();
          this.subscriber?.onError(error);
        },
      ),
    };
    return page;
  }

  private closePages() {
    clearTimeout(this.updateTimer);
    for (const page of this.pages) page.unsubscribe();
    this.pages = [];
    this.watchRange = undefined;
  }
}
