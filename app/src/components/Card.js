import styled, { css } from 'styled-components/native';
import { Touchable } from './Touchable';

/** `leading` and `trailing` sit beside the pressable part, not in it, so they can be controls of their own. */
export function Card({ children, leading, trailing, onPress, label, style, testID, ...rest }) {
  const Content = onPress ? PressableContent : PlainContent;
  return (
    <Surface style={style} testID={testID}>
      {leading && <Leading>{leading}</Leading>}
      <Content $led={Boolean(leading)} $trailed={Boolean(trailing)} {...(onPress && { onPress, label })} {...rest}>
        {children}
      </Content>
      {trailing && <Trailing>{trailing}</Trailing>}
    </Surface>
  );
}

const Surface = styled.View`
  flex-direction: row;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const content = css`
  flex: 1;
  justify-content: center;
  gap: 4px;
  padding: 14px ${({ $trailed }) => ($trailed ? 4 : 16)}px 14px ${({ $led }) => ($led ? 8 : 16)}px;
`;

const PlainContent = styled.View`
  ${content}
`;

const PressableContent = styled(Touchable)`
  ${content}
`;

const Leading = styled.View`
  justify-content: center;
  padding-left: 8px;
`;

const Trailing = styled.View`
  justify-content: center;
  padding-right: 8px;
`;
