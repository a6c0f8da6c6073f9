import { ScrollView } from 'react-native';
import { useTheme } from 'styled-components/native';
import { DISC_CLEARANCE } from './AddDisc';
import { useRefreshControl } from './useRefreshControl';

/** A screen's scrolling content, with its margins and a gap between children. `clearDisc` leaves room for the AddDisc. */
export function ScrollBody({ gap = 10, clearDisc, onRefresh, ...rest }) {
  const { gutter } = useTheme();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ flexGrow: 1, gap, padding: gutter, paddingBottom: clearDisc ? DISC_CLEARANCE : gutter }}
      {...rest}
    />
  );
}
