import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Caption, Card, SideBySide, Title } from '../../components';
import { inDigits } from '../../locales/words';

const TONES = { new: 'primary', imported: 'primary', kept: 'primary', invalid: 'danger' };

/** An import's `figures` side by side, by the keys of their words. `flagged` is how many of its leads share a phone or an email. */
export function Counts({ figures, flagged }) {
  const { t } = useTranslation('sheets');
  return (
    <Card testID="import-counts">
      <SideBySide leastWidth={78}>
        {Object.entries(figures).map(([key, count]) => (
          <Figure key={key} accessible>
            <Title tone={count === 0 ? 'quiet' : TONES[key]}>{inDigits(count)}</Title>
            <Caption centred>{t(`counts.${key}`, { count })}</Caption>
          </Figure>
        ))}
      </SideBySide>
      {flagged > 0 && <Footnote centred>{t('counts.flagged', { count: flagged })}</Footnote>}
    </Card>
  );
}

const Figure = styled.View`
  align-items: center;
`;

const Footnote = styled(Caption)`
  margin-top: 6px;
`;
