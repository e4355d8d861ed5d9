import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Heading } from './Heading';
import { QueryView, type QueryState } from './QueryView';
import { ScreenFrame, type ScreenOptions } from './ScreenFrame';
import { Separator } from './Separator';

interface ListQuery
  extends
    QueryState<unknown>,
    Partial<
      Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'>
    > {
  fetchNextPage?: () => Promise<unknown>;
}

interface ListScreenProps<Item> extends ScreenOptions {
  /** Supplies the loading and error states, pull to refresh and, if infinite, paging. */
  query: ListQuery;
  items: readonly Item[] | undefined;
  /** Returns the content of one row, usually a ListItem. */
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same title share one heading and one card. */
  getSectionTitle?: (item: Item) => string;
  /** The heading level of section titles. */
  sectionLevel?: 2 | 3;
  /** Scrolls above the rows in every state, such as a search field and filters. */
  header?: ReactNode;
  empty: ReactNode;
}

/** A screen whose content is a virtualized list, drawn as cards. */
export function ListScreen<Item extends { id: string }>({
  query,
  items = [],
  renderItem,
  getSectionTitle,
  sectionLevel,
  header,
  empty,
  ...options
}: ListScreenProps<Item>) {
  const { t } = useTranslation();
  const fetchNextPage = () => void query.fetchNextPage?.();
  const canPrefetch =
    query.hasNextPage && query.fetchStatus === 'idle' && !query.isFetchNextPageError;

  function renderRow({ item, index }: { item: Item; index: number }) {
    const sectionTitle = getSectionTitle?.(item);
    const isInSection = (other: Item | undefined) =>
      other !== undefined && getSectionTitle?.(other) === sectionTitle;
    const hasPrevious = isInSection(items[index - 1]);
    const hasNext = isInSection(items[index + 1]);
    return (
      <View style={!hasPrevious && styles.sectionStart}>
        {!hasPrevious && sectionTitle ? (
          <Heading title={sectionTitle} level={sectionLevel} />
        ) : null}
        <Card style={[hasPrevious && styles.squareTop, hasNext && styles.squareBottom]}>
          <View>
            {hasPrevious && <Separator />}
            {renderItem(item)}
          </View>
        </Card>
      </View>
    );
  }

  return (
    <ScreenFrame onRefresh={query.refetch} {...options}>
      {(scrollProps, largeTitle) => (
        <FlatList
          {...scrollProps}
          data={items}
          renderItem={renderRow}
          initialNumToRender={14}
          windowSize={9}
          // Android detaches a clipped header or row, which closes its sheet and blurs its input.
          removeClippedSubviews={false}
          onEndReached={canPrefetch ? fetchNextPage : undefined}
          ListHeaderComponent={
            <View style={styles.header}>
              {largeTitle}
              {header}
            </View>
          }
          ListEmptyComponent={
            <View style={styles.sectionStart}>
              <QueryView query={query}>{() => empty}</QueryView>
            </View>
          }
          ListFooterComponent={
            query.hasNextPage ? (
              <Button
                label={t('common.loadMore')}
                variant="plain"
                loading={query.isFetchingNextPage}
                onPress={fetchNextPage}
              />
            ) : null
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  sectionStart: { gap: spacing.sm, paddingTop: spacing.sm },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
