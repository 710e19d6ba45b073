import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';
import { itemsOf } from '../../api';
import { useClearance } from '../../hooks/useClearance';
import { useFreshOnReturn } from '../../hooks/useFreshOnReturn';
import { MARGIN, useColours } from '../../theme';
import { Button } from './Button';
import { Column } from './Layout';
import { Unanswered } from './Loaded';

/** A screen's scrolling list. `header` scrolls with it, and `empty` stands in for no items. */
export function List({ items, render, header, empty, footer, keyOf = (item) => item.id, bottom, ...rest }) {
  const clearance = useClearance();
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(keyOf(item))}
      renderItem={({ item, index }) => render(item, index)}
      ListHeaderComponent={header ? <Column gap={MARGIN}>{header}</Column> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{
        gap: 10,
        paddingHorizontal: MARGIN,
        paddingTop: 4,
        paddingBottom: MARGIN + (bottom ?? clearance),
      }}
      {...rest}
    />
  );
}

function NextPage({ query }) {
  const { t } = useTranslation();
  const colours = useColours();
  if (query.isFetchingNextPage)
    return <ActivityIndicator accessibilityLabel={t('kit.loading')} color={colours.amber} />;
  return (
    query.isFetchNextPageError && <Button kind="quiet" title={t('kit.moreFailed')} onPress={query.fetchNextPage} />
  );
}

/** A List on an infinite query, with endless scrolling, pull to refresh, and the states of Unanswered. */
export function PagedList({ query, items = itemsOf(query.data), answered = Boolean(query.data), empty, ...rest }) {
  const [pulled, setPulled] = useState(false);
  useFreshOnReturn(query);

  function pull() {
    setPulled(true);
    query.refetch().finally(() => setPulled(false));
  }

  return (
    <List
      items={items}
      empty={answered ? empty : <Unanswered query={query} />}
      footer={<NextPage query={query} />}
      onEndReached={() =>
        query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError && query.fetchNextPage()
      }
      refreshing={pulled && !query.isPaused}
      onRefresh={pull}
      {...rest}
    />
  );
}
