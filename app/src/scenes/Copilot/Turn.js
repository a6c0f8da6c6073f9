import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Banner, Body, Caption, Stack } from '../../components';
import { Answer } from './Answer';

/** These refusals say something that trying later will not mend. */
const TOLD_AS_THEY_ARE = ['invalid', 'forbidden', 'not_available', 'removed'];

export function Turn({ turn: { question, answer, error }, onAsk, onRetry, disabledReason }) {
  const { t } = useTranslation('copilot');
  const failure = TOLD_AS_THEY_ARE.includes(error?.code)
    ? { message: error.message }
    : { message: t('snapshot:unavailable'), action: { label: t('common:retry'), onPress: onRetry, disabledReason } };
  return (
    <Stack gap={8} testID="copilot-turn">
      <Bubble>
        <Body tone="onPrimary">{question}</Body>
      </Bubble>
      <Stack gap={8} aria-live="polite">
        {answer && <Answer answer={answer} onAsk={onAsk} disabledReason={disabledReason} />}
        {error && <Banner tone="danger" {...failure} />}
        {!error && <Caption>{t(answer ? 'snapshot:notice' : 'waiting')}</Caption>}
      </Stack>
    </Stack>
  );
}

const Bubble = styled.View`
  align-self: flex-end;
  max-width: 85%;
  padding: 10px 14px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-bottom-right-radius: 4px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
