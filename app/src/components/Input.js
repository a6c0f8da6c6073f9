import styled from 'styled-components/native';

/** A bare text input in the kit's type, for use inside an InputBox or a pill. */
export const Input = styled.TextInput.attrs(({ theme }) => ({ placeholderTextColor: theme.colors.quiet, cursorColor: theme.colors.primary }))`
  flex-grow: 1;
  flex-shrink: 1;
  width: 0px;
  min-height: 48px;
  padding: 12px 14px;
  font-family: ${({ theme }) => theme.fonts.regular};
  font-size: 16px;
  color: ${({ theme }) => theme.colors.text};
`;

/** The thin border around a field. */
export const InputBox = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: 50px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  border-width: 1px;
  border-color: ${({ theme, $invalid, $focused }) => theme.colors[($invalid && 'danger') || ($focused && 'primary') || 'border']};
  background-color: ${({ theme, $focused }) => theme.colors[$focused ? 'card' : 'sheet']};
`;
