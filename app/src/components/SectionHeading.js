import styled from 'styled-components/native';
import { Button } from './Button';
import { Chip } from './Chip';
import { Inline } from './Layout';
import { Heading } from './Text';

/** `action` is a Button's props, drawn as a text button on the right. */
export function SectionHeading({ title, count, tone, action }) {
  return (
    <Line spread>
      <Lead>
        <Words role="heading" aria-level={2}>
          {title}
        </Words>
        {Boolean(count) && <Chip label={count} tone={tone} />}
      </Lead>
      {action && <Button variant="text" compact {...action} />}
    </Line>
  );
}

const Line = styled(Inline)`
  min-height: 36px;
`;

const Lead = styled(Inline)`
  flex: 1;
`;

const Words = styled(Heading)`
  flex-shrink: 1;
`;
