import { Children, useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/**
 * The virtualised body of ScreenLayout. `emptyView` replaces the rows while
 * `data` is empty. Other props go to the FlatList.
 */
const ScreenList = ({
  header,
  footer,
  emptyView,
  renderItem,
  rowGap = spacing.sm,
  children,
  ...flatListProps
}) => {
  const renderRow = useCallback(
    itemInfo => (
      <View style={[styles.gutter, { paddingBottom: rowGap }]}>
        {renderItem(itemInfo)}
      </View>
    ),
    [renderItem, rowGap],
  );
  const hasChildren = Children.toArray(children).length > 0;

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={styles.fill}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          {header}
          {hasChildren && (
            <View style={[styles.gutter, styles.content]}>{children}</View>
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={[styles.gutter, styles.fill]}>{emptyView}</View>
      }
      ListFooterComponent={footer}
      {...flatListProps}
    />
  );
};

export default ScreenList;

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  gutter: { paddingHorizontal: spacing.screenGutter },
  listHeader: { paddingBottom: spacing.cardGap },
  content: { gap: spacing.cardGap, paddingTop: spacing.cardGap },
});
