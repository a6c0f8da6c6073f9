import { Screen } from './Screen';
import { ErrorState, isWithheld, LoadingState } from './States';

const canShow = ({ data, error }) => data != null && !isWithheld(error);

/** Calls `children` with the query's data, or shows why there is none. For a part of a screen. */
export function QueryState({ query: { data, error, refresh }, children }) {
  if (canShow({ data, error })) return children(data);
  return error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;
}

/** The same for a whole screen: `children` returns the record's own Screen, and `title` heads the one shown until then. */
export function RecordFrame({ query, title, children }) {
  if (canShow(query)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
