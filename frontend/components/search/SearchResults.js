import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { refetchStaleSearch, useRestaurantSearch } from '../../api/search';
import QueryState from '../kit/QueryState';
import FetchFailure from './FetchFailure';
import ListEnd from './ListEnd';
import NoResults from './NoResults';
import RestaurantList from './RestaurantList';
import ResultsMap from './ResultsMap';

export default function SearchResults({ search, view, onChange, onRefresh }) {
  const { query, restart } = useRestaurantSearch(search);
  const [refreshing, setRefreshing] = useState(false);
  const restaurants = query.data;
  const searchKey = JSON.stringify(search);

  // A report or a new listing elsewhere in the app marks the results stale without fetching them.
  useFocusEffect(useCallback(() => void refetchStaleSearch(), []));

  async function refresh() {
    setRefreshing(true);
    onRefresh();
    await restart();
    setRefreshing(false);
  }

  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  if (!restaurants?.length) {
    return (
      <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
        <QueryState query={query}>
          {() => <NoResults search={search} onChange={onChange} />}
        </QueryState>
      </ScrollView>
    );
  }

  const notRefreshed = query.isRefetchError ? (
    <FetchFailure query={query} onRetry={refresh} />
  ) : null;

  if (view === 'map') {
    return (
      <>
        {notRefreshed}
        <ResultsMap key={searchKey} centre={search} query={query} />
      </>
    );
  }

  return (
    <RestaurantList
      key={searchKey}
      restaurants={restaurants}
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReached={loadMore}
      ListHeaderComponent={notRefreshed}
      ListFooterComponent={<ListEnd query={query} name={search.q} />}
    />
  );
}
