import { StyleSheet, View } from 'react-native';

/**
 * Creates the props that put `spacing` between a FlatList's header, rows and footer. Do not use `gap`:
 * a scroll offset between two cells resolves to index 0, and the list mounts every row from there on.
 */
export function createListSpacing(spacing: number) {
  const styles = StyleSheet.create({
    header: { marginBottom: spacing },
    separator: { height: spacing },
    footer: { marginTop: spacing },
  });
  return {
    ListHeaderComponentStyle: styles.header,
    ItemSeparatorComponent: () => <View style={styles.separator} />,
    ListFooterComponentStyle: styles.footer,
  };
}
