import styled from 'styled-components/native';
import { Button } from './Button';
import { Chip } from './Chip';
import { Inline } from './Layout';
import { Heading } from './Text';

/** `action` is a Button's props, drawn as a text button on the right, or underneath where there is no room. */
export function SectionHeading({ title, count, tone, action }) {
  return (
    <Line spread wrap gap={0}>
      <Lead wrap>
        <Words role="heading" aria-level={2}>
          {title}
        </Words>
        {Boolean(count) && <Chip label={count} tone={tone} />}
      </Lead>
      {action && <Action variant="text" compact {...action} />}
    </Line>
  );
}

const Line = styled(Inline)`
  align-content: center;
  column-gap: 12px;
  min-height: 36px;
`;

const Lead = styled(Inline)`
  flex-shrink: 1;
`;

// Its word, not its padding, lines up with the edge of the cards.
const Action = styled(Button)`
  margin: 0px -12px;
`;

const Words = styled(Heading)`
  flex-shrink: 1;
`;
