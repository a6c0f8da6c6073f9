import { BarChart, Caption, Card, SectionHeading, Stack, Subline } from '../../components';

export function Chart({ title, bars, empty, note }) {
  return (
    <Stack gap={6}>
      <SectionHeading title={title} />
      <Card>
        {bars.length ? <BarChart bars={bars} /> : <Subline tone="quiet">{empty}</Subline>}
        {Boolean(note) && <Caption>{note}</Caption>}
      </Card>
    </Stack>
  );
}
