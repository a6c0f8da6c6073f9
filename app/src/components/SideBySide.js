import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Inline } from './Layout';

const LEAST_WIDTH = 130;

/** Children of equal width in a row. They go one under another when large text would break their words. */
export function SideBySide({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Inline wrap gap={10} style={{ alignItems: 'stretch' }}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={{ flexGrow: 1, flexBasis: LEAST_WIDTH * fontScale }}>
          {child}
        </View>
      ))}
    </Inline>
  );
}
