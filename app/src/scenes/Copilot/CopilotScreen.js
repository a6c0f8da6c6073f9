import { LIMITS } from '@admissions/rules';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ChoiceChip, EmptyState, Fill, IconButton, Inline, Input, InputBox, Screen, ScrollBody } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { Turn } from './Turn';
import { useQuestions } from './useQuestions';

const EXAMPLES = ['priority', 'uncontacted', 'recent'];

function QuestionBox({ onAsk, disabledReason }) {
  const { t } = useTranslation('copilot');
  const [typed, setTyped] = useState('');
  const question = typed.trim();
  const obstacle = disabledReason || (question.length > LIMITS.shortText && t('tooLong', { most: LIMITS.shortText }));

  function send() {
    if (obstacle || !question) return;
    onAsk(question);
    setTyped('');
  }

  return (
    <>
      <InputBox>
        <Input
          aria-label={t('question')}
          placeholder={t('placeholder')}
          value={typed}
          onChangeText={setTyped}
          enterKeyHint="send"
          onSubmitEditing={send}
        />
        <IconButton icon={SendHorizontal} label={t('ask')} disabledReason={obstacle || (!question && t('typeFirst'))} onPress={send} />
      </InputBox>
      {Boolean(obstacle) && <Caption centred>{obstacle}</Caption>}
    </>
  );
}

// The examples sit by the box that they fill, within reach of the thumb.
const SPREAD = { justifyContent: 'space-between' };

function Introduction({ onAsk, disabledReason }) {
  const { t } = useTranslation('copilot');
  return (
    <Fill style={SPREAD}>
      <EmptyState icon={Sparkles} title={t('empty')} message={t('emptyHelp')} />
      <Inline wrap>
        {EXAMPLES.map((example) => t(`examples.${example}`)).map((question) => (
          <ChoiceChip key={question} label={question} disabledReason={disabledReason} onPress={() => onAsk(question)} />
        ))}
      </Inline>
    </Fill>
  );
}

export function CopilotScreen() {
  const { t } = useTranslation('copilot');
  const { turns, ask, retry } = useQuestions();
  const disabledReason = useOfflineReason();
  const scroll = useRef(null);
  const showNewest = () => turns.length > 0 && scroll.current?.scrollToEnd();
  return (
    <Screen title={t('title')} footer={<QuestionBox onAsk={ask} disabledReason={disabledReason} />}>
      <ScrollBody ref={scroll} gap={20} onContentSizeChange={showNewest} onLayout={showNewest}>
        {turns.length === 0 && <Introduction onAsk={ask} disabledReason={disabledReason} />}
        {turns.map((turn) => (
          <Turn key={turn.id} turn={turn} onAsk={ask} onRetry={() => retry(turn)} disabledReason={disabledReason} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
