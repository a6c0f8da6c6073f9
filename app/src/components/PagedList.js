import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { DISC_CLEARANCE } from './AddDisc';
import { Button } from './Button';
import { Stack } from './Layout';
import { EmptyState, ErrorState, isWithheld, LoadingState } from './States';
import { useRefreshControl } from './useRefreshControl';

const byId = (item) => item.id;

// FlashList would otherwise hold the old first row still, and a new one would land out of sight above it.
const FOLLOW_TOP = { disabled: true };

/**
 * A long list with all its states. `query` is what a read hook returns; `items` stands in for its rows, or for it.
 * `renderItem` takes the row itself, `empty` is an EmptyState's props, `footer` follows the last page, and other props go to the FlashList.
 */
export function PagedList({ query = {}, items = query.items ?? [], renderItem, header, footer, empty, clearDisc, gap = 10, ...rest }) {
  const { t } = useTranslation();
  const { gutter } = useTheme();
  const { error, loading, refresh, hasMore, loadMore, loadingMore } = query;
  const rows = isWithheld(error) ? [] : items;

  const placeholder = (error && <ErrorState error={error} onRetry={refresh} />) || (loading ? <LoadingState /> : <EmptyState {...empty} />);
  // Scrolling loads the next page. The button is for when that failed, and for screen readers.
  const more = hasMore && rows.length > 0 && <Button variant="text" compact label={t('state.loadMore')} busy={loadingMore} onPress={loadMore} />;

  return (
    <FlashList
      data={rows}
      keyExtractor={byId}
      renderItem={({ item, index }) => <Cell $gap={gap}>{renderItem(item, index)}</Cell>}
      ListHeaderComponent={header ? <Header gap={gap}>{header}</Header> : null}
      ListEmptyComponent={placeholder}
      ListFooterComponent={more || footer || null}
      onEndReached={() => hasMore && !loadingMore && loadMore()}
      onEndReachedThreshold={1.5}
      refreshControl={useRefreshControl(refresh)}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{ padding: gutter, paddingBottom: clearDisc ? DISC_CLEARANCE : gutter }}
      {...rest}
    />
  );
}

const Cell = styled.View`
  padding-bottom: ${({ $gap }) => $gap}px;
`;

const Header = styled(Stack)`
  padding-bottom: 10px;
`;
