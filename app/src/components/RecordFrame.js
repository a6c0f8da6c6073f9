import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { ErrorState, isWithheld, LoadingState } from './States';

const canShow = ({ data, error }) => data != null && !isWithheld(error);

/** Calls `children` with the query's data, or shows why there is none. For a part of a screen. */
export function QueryState({ query: { data, error, refresh }, children }) {
  if (canShow({ data, error })) return children(data);
  return error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;
}

/** The same for a whole screen: `children` returns the record's own Screen, and other props go to the one shown until then. */
export function RecordFrame({ query, children, ...frame }) {
  if (canShow(query)) return children(query.data);
  return (
    <Screen {...frame}>
      <ScrollBody>
        <QueryState query={query} />
      </ScrollBody>
    </Screen>
  );
}
