import dayjs from 'dayjs';
import styled from 'styled-components/native';
import { Caption, Heading, Label } from '../../components';
import { formatTime } from '../../locales/dates';

/** A task's due time as a leaf of a calendar. */
export function DateColumn({ at, tone }) {
  const day = dayjs(at);
  return (
    <Leaf>
      <Month tone={tone}>{day.format(day.isSame(dayjs(), 'year') ? 'MMM' : 'MMM YYYY')}</Month>
      <Heading tone={tone}>{day.date()}</Heading>
      <Caption>{formatTime(at)}</Caption>
    </Leaf>
  );
}

const Leaf = styled.View`
  align-items: center;
  min-width: 44px;
`;

const Month = styled(Label)`
  font-size: 11px;
  line-height: 14px;
  text-transform: uppercase;
`;
