import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl } from 'react-native';

import { useTone } from '@/contexts/ToneContext';
import { getErrorMessage, isConnectionError } from '@/services/api/errors';
import styles from '@/styles/components/ui/QueryList.styles';
import { COLORS } from '@/styles/theme';

import Banner from './Banner';
import Column from './Column';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import List from './List';
import ListSkeleton from './ListSkeleton';
import Scroller from './Scroller';

function ListPlaceholder({ query, empty, isFiltered }) {
  const { t } = useTranslation();

  if (query.isError || (query.isPending && query.fetchStatus === 'paused')) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) return <ListSkeleton />;
  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('states.noMatchTitle')}
        message={t('states.noMatchMessage')}
      />
    );
  }
  return <EmptyState {...empty} />;
}

/** A list over an infinite `query`, with its loading, empty, error and offline states. `items` overrides its rows. */
export default function QueryList({ query, items, empty, isFiltered, ...listProps }) {
  const { t } = useTranslation();
  const { color } = useTone();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = items ?? query.data?.pages.flatMap((page) => page.results) ?? [];

  async function handleRefresh() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing && query.fetchStatus !== 'paused'}
      onRefresh={handleRefresh}
      tintColor={color}
      colors={[color]}
      progressBackgroundColor={COLORS.raised}
    />
  );

  if (rows.length === 0) {
    return (
      <Scroller refreshControl={refreshControl}>
        <ListPlaceholder query={query} empty={empty} isFiltered={isFiltered} />
      </Scroller>
    );
  }
  return (
    <Column fill>
      <List
        data={rows}
        refreshControl={refreshControl}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('states.loading')} color={color} style={styles.spinner} />
          ) : null
        }
        {...listProps}
      />
      {query.isError && !isConnectionError(query.error) && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('states.staleTitle')}
          message={getErrorMessage(query.error)}
          action={{
            label: t('actions.retry'),
            onPress: query.isFetchNextPageError ? query.fetchNextPage : query.refetch,
          }}
        />
      )}
    </Column>
  );
}
