import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { ProgressBar, ScrollBody, Strong, Subline } from '../../components';

/** Fills the screen during a long step. It shows a bar when `progress` is known, and a spinner until then. */
export function Working({ title, message, progress }) {
  const { colors } = useTheme();
  return (
    <ScrollBody>
      <Centre aria-live="polite">
        {progress == null ? <ActivityIndicator aria-hidden size="large" color={colors.primary} /> : <ProgressBar value={progress} label={title} />}
        <Strong centred>{title}</Strong>
        <Subline tone="quiet" centred>
          {message}
        </Subline>
      </Centre>
    </ScrollBody>
  );
}

const Centre = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: 12px;
  padding: 16px;
`;
