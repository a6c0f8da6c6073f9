import { isEndedStage } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Body, Byline, Fill, Strong } from '../../components';
import { formatDateTime } from '../../locales/dates';
import { wordFor } from '../../locales/words';

/** An application's stage changes, newest first. */
export function Timeline({ events }) {
  const { t } = useTranslation('applications');
  return (
    <View role="list">
      {[...events].reverse().map(({ id, from_stage, to_stage, note, by_user_name, at }, index) => (
        <Step key={id} role="listitem" testID="stage-event">
          <Rail>
            <Dot $current={index === 0} $tone={isEndedStage(to_stage) ? 'danger' : 'primary'} />
            {index < events.length - 1 && <Line />}
          </Rail>
          <Words gap={2}>
            <Strong>{from_stage ? wordFor('stage', to_stage) : t('timeline.started', { stage: wordFor('stage', to_stage) })}</Strong>
            {Boolean(note) && <Body selectable>{note}</Body>}
            <Byline>{t('timeline.byline', { name: by_user_name, when: formatDateTime(at) })}</Byline>
          </Words>
        </Step>
      ))}
    </View>
  );
}

const Step = styled.View`
  flex-direction: row;
  gap: 12px;
`;

const Rail = styled.View`
  align-items: center;
  width: 24px;
  padding-top: 4px;
`;

const Dot = styled.View`
  width: 14px;
  height: 14px;
  border-radius: 7px;
  border-width: 2px;
  border-color: ${({ theme, $tone }) => theme.colors[$tone]};
  background-color: ${({ theme, $tone, $current }) => ($current ? theme.colors[$tone] : 'transparent')};
`;

const Line = styled.View`
  flex: 1;
  width: 2px;
  margin-top: 4px;
  background-color: ${({ theme }) => theme.colors.line};
`;

const Words = styled(Fill)`
  padding-bottom: 14px;
`;
