import { CODE_PAGES } from '@admissions/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, ChoiceChips, SelectSheet } from '../../components';
import { Question } from './Question';

/** Has the person check some words of a file whose code page is only a guess, and name another where they are wrong. */
export function Spelling({ preview: { letters }, change, isRight, onConfirm }) {
  const { t } = useTranslation('sheets');
  const [isChoosing, setChoosing] = useState(false);
  const nameOf = (page) => t(`spelling.pages.${page}`);

  function answer(value) {
    onConfirm(value === 'right' ? letters.code_page : null);
    setChoosing(value === 'wrong');
  }

  return (
    <Question title={t('spelling.question')} help={t('spelling.help', { name: nameOf(letters.code_page) })} isOpen={!isRight}>
      <Body>{letters.examples.join('\n')}</Body>
      <ChoiceChips
        label={t('spelling.question')}
        options={['right', 'wrong'].map((value) => ({ value, label: t(`spelling.${value}`) }))}
        value={isRight ? 'right' : null}
        onChange={answer}
      />
      {isChoosing && (
        <SelectSheet
          title={t('spelling.choose')}
          options={CODE_PAGES.map((value) => ({ value, label: nameOf(value) }))}
          value={letters.code_page}
          onSelect={(code_page) => change({ code_page })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Question>
  );
}
