import dayjs from 'dayjs';
import styled from 'styled-components/native';
import { Caption, Heading, Label } from '../../components';
import { formatTime } from '../../locales/dates';

const NEAR_MONTHS = 6;

/** A task's due time as a leaf of a calendar. Far from today, the year tells more than the hour and takes its place. */
export function DateColumn({ at, tone }) {
  const day = dayjs(at);
  const isFar = !day.isSame(dayjs(), 'year') && Math.abs(day.diff(dayjs(), 'month')) >= NEAR_MONTHS;
  return (
    <Leaf>
      <Month tone={tone}>{day.format('MMM')}</Month>
      <Heading tone={tone}>{day.date()}</Heading>
      <Caption>{isFar ? day.year() : formatTime(at)}</Caption>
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
