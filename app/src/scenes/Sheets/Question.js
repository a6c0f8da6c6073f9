import { Caption, Card, Label, Stack } from '../../components';

/** Something that the import cannot go on without, marked while it `isOpen`. */
export function Question({ title, help, isOpen, children }) {
  return (
    <Card>
      <Label>{title}</Label>
      <Stack gap={10}>
        <Caption tone={isOpen ? 'warning' : 'quiet'}>{help}</Caption>
        {children}
      </Stack>
    </Card>
  );
}
