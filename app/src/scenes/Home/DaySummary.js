import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Caption, Heading, Inline, Touchable } from '../../components';

/** The count of each section, in the header. A tap scrolls to that section. */
export function DaySummary({ counts, onPress }) {
  const { t } = useTranslation('home');
  return (
    <Inline gap={6}>
      {Object.entries(counts).map(([name, count]) => (
        <Tile key={name} onPress={() => onPress(name)}>
          <Heading tone="onHeader" maxFontSizeMultiplier={1.3}>
            {count}
          </Heading>
          <Caption tone="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {t(`${name}.short`)}
          </Caption>
        </Tile>
      ))}
    </Inline>
  );
}

const Tile = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  min-width: 18%;
  align-items: center;
  padding: 6px 3px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.track};
`;
