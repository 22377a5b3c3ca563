import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { Column } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/contexts/AccountContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Pagination } from '@/hooks/common/usePagedQuery';

/** Taller screens move the empty state down, towards their centre. */
const SMALL_PHONE_HEIGHT = 640;

export interface PagedListProps<Item> extends FlashListProps<Item> {
  /** Omitted when `data` is the whole list. */
  pagination?: Pagination;
  ListEmptyComponent?: ReactElement;
}

/** A virtualised list with pull to refresh, which loads the next page near its end. */
export function PagedList<Item extends { id: string }>({
  pagination,
  ListEmptyComponent,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const account = useAccount();
  const { colors } = useTheme();
  const emptyStateOffset = Math.max(0, useWindowDimensions().height - SMALL_PHONE_HEIGHT) / 3;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await account.refreshServerData();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (pagination?.hasNextPage && !pagination.isFetchingNextPage) void pagination.fetchNextPage();
  }

  return (
    <FlashList
      keyExtractor={(item) => item.id}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={
        <View style={{ paddingTop: emptyStateOffset }}>{ListEmptyComponent}</View>
      }
      ListFooterComponent={
        pagination?.isFetchingNextPage ? (
          <ActivityIndicator color={colors.primary} style={styles.spinner} />
        ) : null
      }
      // New items arrive at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshList()}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      }
      {...listProps}
    />
  );
}

/** Gives the list its top padding. The empty views turn the gap into space around what is shown. */
export function ListHeader({ children }: PropsWithChildren): ReactElement {
  return (
    <Column gap="lg">
      <View />
      {children}
      <View />
    </Column>
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  separator: { height: spacing.lg },
  spinner: { margin: spacing.lg },
});
