import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

/** A lucide icon in a colour of the theme. It is decoration: the control around it carries the label. */
export function Icon({ icon: Glyph, tone = 'primary', color, size = 22 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? colors[tone]} />
    </View>
  );
}
