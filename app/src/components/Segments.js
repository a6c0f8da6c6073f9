import { useEffect, useRef, useState } from 'react';
import { Animated, ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Caption, Label, PINNED_SCALE } from './Text';
import { Touchable } from './Touchable';

const FILL_WIDTH = { flexGrow: 1 };

/**
 * `options` are {value, label, count?}. The pill scrolls when they do not fit, and keeps the chosen one in view.
 * `stacked` puts each count under its label, where several would not fit on one line.
 */
export function Segments({ options, value, onChange, label, stacked }) {
  const scroller = useRef(null);
  const [viewport, setViewport] = useState(0);
  const [widths, setWidths] = useState({});
  const [thumb] = useState(() => new Animated.ValueXY());
  const hasAppeared = useRef(false);

  // Browsers report a change of size but not of place, so the place is summed from the widths.
  const before = options.slice(
    0,
    Math.max(
      0,
      options.findIndex((option) => option.value === value)
    )
  );
  const left = before.reduce((sum, option) => sum + (widths[option.value] ?? 0), 0);
  const width = widths[value];

  useEffect(() => {
    if (!width || !viewport) return;
    const animated = hasAppeared.current;
    hasAppeared.current = true;
    Animated.timing(thumb, { toValue: { x: left, y: width }, duration: animated ? 160 : 0, useNativeDriver: false }).start();
    scroller.current.scrollTo({ x: Math.max(0, left + width / 2 - viewport / 2), animated });
  }, [thumb, left, width, viewport]);

  const measure = (key, { nativeEvent: { layout } }) => setWidths((known) => ({ ...known, [key]: layout.width }));

  return (
    <Track onLayout={(event) => setViewport(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={FILL_WIDTH}>
        <Options role="tablist" aria-label={label}>
          <Thumb style={{ left: thumb.x, width: thumb.y }} />
          {options.map((option) => {
            const selected = option.value === value;
            const tone = selected ? 'onThumb' : 'onHeader';
            return (
              <Option
                key={option.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                onLayout={(event) => measure(option.value, event)}>
                <Face $filled={selected && !width} $stacked={stacked}>
                  <Label tone={tone} maxFontSizeMultiplier={PINNED_SCALE}>
                    {option.count && !stacked ? `${option.label} ${option.count}` : option.label}
                  </Label>
                  {stacked && (
                    <Caption tone={tone} maxFontSizeMultiplier={PINNED_SCALE}>
                      {option.count ?? '–'}
                    </Caption>
                  )}
                </Face>
              </Option>
            );
          })}
        </Options>
      </ScrollView>
    </Track>
  );
}

const Track = styled.View`
  border-radius: 22px;
  overflow: hidden;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Options = styled.View`
  flex-direction: row;
  flex-grow: 1;
  margin: 0px 3px;
`;

const Thumb = styled(Animated.View)`
  position: absolute;
  top: 3px;
  bottom: 3px;
  border-radius: 19px;
  background-color: ${({ theme }) => theme.colors.thumb};
`;

const Option = styled(Touchable)`
  flex-grow: 1;
  min-height: ${({ theme }) => theme.target}px;
  padding: 3px 0px;
`;

// The chosen face stands in for the thumb until the widths are known.
const Face = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: ${({ $stacked }) => ($stacked ? '4px 6px' : '0px 12px')};
  border-radius: 19px;
  background-color: ${({ theme, $filled }) => ($filled ? theme.colors.thumb : 'transparent')};
`;
