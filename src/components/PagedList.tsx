import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, type FlatListProps } from 'react-native';
import type { Paged } from '../hooks/usePaged';
import { useTranslator } from '../hooks/useTranslator';
import { usePalette } from '../theme/scheme';
import { SPACE } from '../theme/tokens';
import { Column } from './Layout';
import { createListSpacing } from './listSpacing';
import { StaleNotice, Waiting } from './Waiting';

const LIST_SPACING = createListSpacing(SPACE.m);

interface Props<Row> {
  list: Paged<Row>;
  renderRow(row: Row): ReactElement;
  /** What stands in an empty list. */
  blank: ReactElement;
  header?: ReactNode;
  /** How many rows fill a phone's screen. The first render mounts only those. */
  rowsPerScreen?: number;
  onViewableItemsChanged?: FlatListProps<Row>['onViewableItemsChanged'];
}

/** A list of cards with its loading, empty, failed and offline states. Put it in a fixed `Screen`. */
export function PagedList<Row extends { id: string }>({
  list,
  renderRow,
  blank,
  header,
  rowsPerScreen = 6,
  onViewableItemsChanged,
}: Props<Row>) {
  const t = useTranslator();
  const palette = usePalette();
  const stale = list.data && list.refusal && list.refusal.code !== 'offline';
  return (
    <FlatList
      {...LIST_SPACING}
      tabIndex={0}
      data={list.data}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={list.loadMore}
      onViewableItemsChanged={onViewableItemsChanged}
      initialNumToRender={rowsPerScreen}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        header || stale ? (
          <Column gap="m">
            {stale && <StaleNotice live={list} />}
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={list.data ? blank : <Waiting live={list} />}
      ListFooterComponent={
        list.hasMore && !list.refusal ? (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.primary} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACE.l } });
