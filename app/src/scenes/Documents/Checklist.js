import { documentChecklist, localDate } from '@admissions/rules';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Caption, Fill, Icon, Label, SectionHeading, Subline, Touchable, useRoom } from '../../components';
import { wordFor } from '../../locales/words';

const MARKS = {
  verified: { icon: CircleCheck, tone: 'primary' },
  uploaded: { icon: CircleCheck, tone: 'quiet' },
  expired: { icon: CircleAlert, tone: 'danger' },
  rejected: { icon: CircleAlert, tone: 'danger' },
  absent: { icon: CircleDashed, tone: 'quiet' },
};

/** What the student's level needs. With `onAdd`, a missing item is a button that starts its upload. */
export function Checklist({ file, onAdd }) {
  const { t } = useTranslation('documents');
  const { isCramped } = useRoom();
  const items = documentChecklist(file.level, file.documents, localDate(new Date()));
  const ready = items.filter(({ missing }) => !missing).length;
  return (
    <>
      <SectionHeading
        title={t('checklist.title')}
        count={t('checklist.count', { ready, all: items.length })}
        tone={ready === items.length ? 'success' : 'warning'}
      />
      <Frame testID="checklist">
        {items.map(({ kind, state, missing }, index) => {
          const isButton = missing && Boolean(onAdd);
          const stateWord = <Caption tone={MARKS[state].tone}>{t(`checklist.${state}`)}</Caption>;
          return (
            <Item
              key={kind}
              $first={index === 0}
              {...(isButton && { as: Touchable, accessibilityHint: t('checklist.hint'), onPress: () => onAdd(kind) })}>
              <Icon {...MARKS[state]} size={20} />
              <Fill>
                {missing ? <Label>{wordFor('documentKind', kind)}</Label> : <Subline tone="text">{wordFor('documentKind', kind)}</Subline>}
                {isCramped && stateWord}
              </Fill>
              {!isCramped && stateWord}
              {isButton && <Icon icon={Upload} size={18} />}
            </Item>
          );
        })}
      </Frame>
      {!file.level && <Caption>{t('checklist.noLevel')}</Caption>}
    </>
  );
}

const Frame = styled.View`
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.line};
`;

const Item = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  min-height: ${({ theme }) => theme.target + 1}px;
  padding: 4px 14px;
  border-top-width: ${({ $first }) => ($first ? 0 : 1)}px;
  border-top-color: ${({ theme }) => theme.colors.line};
`;
