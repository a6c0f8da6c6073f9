import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Inline } from './Layout';

/** Children of equal width in a row. They go one under another when large text would break their words. */
export function SideBySide({ leastWidth = 130, children, ...rest }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Inline wrap gap={10} style={{ alignItems: 'stretch' }} {...rest}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={{ flexGrow: 1, flexShrink: 1, flexBasis: leastWidth * fontScale }}>
          {child}
        </View>
      ))}
    </Inline>
  );
}
