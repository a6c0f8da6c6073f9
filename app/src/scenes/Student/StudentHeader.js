import { isPriority } from '@admissions/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon, Inline, Label, Touchable, useRoom } from '../../components';
import { wordFor } from '../../locales/words';
import { ContactButtons } from '../Contact/ContactButtons';
import { ScoreSheet } from './ScoreSheet';

// Below this width the pills go without their icons, so that the line does not wrap.
const ROOMY_WIDTH = 370;

/** One line under the name: the status, the score and the ways to reach the student. */
export function StudentHeader({ file, canEdit, onChangeStatus }) {
  const { t } = useTranslation('student');
  const [showsScore, setShowsScore] = useState(false);
  const isRoomy = useRoom().width >= ROOMY_WIDTH;
  const status = wordFor('status', file.status);
  const score = file.engagement_score;
  return (
    <>
      <Facts wrap spread gap={0}>
        <Inline gap={6}>
          {canEdit ? (
            <Target label={t('status.change', { status })} onPress={onChangeStatus}>
              <Pill>
                <Word>{status}</Word>
                {isRoomy && <Icon icon={ChevronDown} tone="onHeader" size={16} />}
              </Pill>
            </Target>
          ) : (
            <Pill>
              <Word>{status}</Word>
            </Pill>
          )}
          <Target label={t('score.explain', { score })} onPress={() => setShowsScore(true)}>
            <Pill>
              {isRoomy && <Icon icon={isPriority(file) ? Flame : Gauge} tone="onHeader" size={16} />}
              <Word>{score}</Word>
            </Pill>
          </Target>
        </Inline>
        <ContactButtons lead={file} />
      </Facts>
      {showsScore && <ScoreSheet file={file} onClose={() => setShowsScore(false)} />}
    </>
  );
}

// The targets are taller than the pills that they hold, so the line needs less room around it.
const Facts = styled(Inline)`
  min-height: ${({ theme }) => theme.target}px;
  margin: -8px 0px -4px;
`;

const Word = styled(Label).attrs({ tone: 'onHeader', maxFontSizeMultiplier: 1.2 })``;

const Target = styled(Touchable)`
  justify-content: center;
  min-height: ${({ theme }) => theme.target}px;
`;

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-width: ${({ theme }) => theme.target}px;
  padding: 6px 11px;
  border-radius: 17px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.onHeader};
`;
