import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

// The depth is noted in steps, so that scrolling seldom renders the screen.
const STEP = 10;
const AT_ONCE = { minimumViewTime: 0 };

/**
 * A PagedList's props that keep the reader's place until `filters` change.
 * Saved leads come whole but the server's come in pages, so when the signal returns the rows on show stay until the pages reach them.
 */
export function useKeptPlace(leads, filters) {
  const { items, hasMore, loadingMore, loadMore, error } = leads;
  const ref = useRef(null);
  const [depth, setDepth] = useState(0);
  const shown = useRef({});
  useScrollToTop(ref);

  useEffect(() => {
    setDepth(0);
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const isBehind = shown.current.filters === filters && hasMore && !error && items.length <= depth;
  useEffect(() => {
    if (!isBehind) shown.current = { items, filters };
    else if (!loadingMore) loadMore();
  }, [isBehind, items, filters, loadingMore, loadMore]);

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    if (viewableItems.length > 0) setDepth(Math.floor(viewableItems.at(-1).index / STEP) * STEP);
  }, []);

  return { ref, query: leads, items: isBehind ? shown.current.items : items, onViewableItemsChanged, viewabilityConfig: AT_ONCE };
}
