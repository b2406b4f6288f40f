import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  StyleSheet,
} from 'react-native';
import {useIsOnline} from '../hooks/useIsOnline';
import {useRefetchOnFocus} from '../hooks/useRefetchOnFocus';
import {CARD_GAP, SCREEN_MARGIN} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {QueryFallback} from './QueryFallback';
import {TextButton} from './TextButton';

type Props<Item> = {
  query: UseQueryResult<Item[]> | UseInfiniteQueryResult<Item[]>;
  renderItem(item: Item, index: number): ReactElement;
  skeleton: ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  /** Shown after the last page. */
  footer?: ReactElement;
};

/** A virtualized list of a query's items, with its states, paging and pull to refresh. */
export function QueryList<Item extends {id: string}>({
  query,
  renderItem,
  skeleton,
  empty,
  header,
  footer,
}: Props<Item>) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pagedQuery =
    'fetchNextPage' in query && query.hasNextPage ? query : undefined;
  useRefetchOnFocus(query.refetch);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        pagedQuery && isOnline ? <NextPageFooter query={pagedQuery} /> : footer
      }
      onEndReached={() => pagedQuery?.fetchNextPage({cancelRefetch: false})}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && isOnline}
          onRefresh={refreshList}
          tintColor={colors.primary}
          colors={[colors.header]}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function NextPageFooter({query}: {query: UseInfiniteQueryResult}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (query.isFetching) {
    return (
      <ActivityIndicator
        color={colors.primary}
        aria-label={t('common.loading')}
      />
    );
  }
  return (
    <TextButton
      label={t(
        query.isFetchNextPageError ? 'common.tryAgain' : 'common.showMore',
      )}
      onPress={() => query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: CARD_GAP, padding: SCREEN_MARGIN},
});
