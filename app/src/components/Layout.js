import styled from 'styled-components/native';

const LAYOUT_PROPS = ['gap', 'wrap', 'spread', 'top'];
const LayoutView = styled.View.withConfig({ shouldForwardProp: (prop) => !LAYOUT_PROPS.includes(prop) });

/** Children one under another. */
export const Stack = LayoutView`
  gap: ${({ gap = 12 }) => gap}px;
`;

/** Children side by side: `wrap` lets them flow on, `spread` pushes them apart, `top` aligns their tops. */
export const Inline = LayoutView`
  flex-direction: row;
  gap: ${({ gap = 8 }) => gap}px;
  align-items: ${({ top }) => (top ? 'flex-start' : 'center')};
  flex-wrap: ${({ wrap }) => (wrap ? 'wrap' : 'nowrap')};
  justify-content: ${({ spread }) => (spread ? 'space-between' : 'flex-start')};
`;

/** Takes the room that is left. */
export const Fill = LayoutView`
  flex: 1;
  gap: ${({ gap = 0 }) => gap}px;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.line};
`;
