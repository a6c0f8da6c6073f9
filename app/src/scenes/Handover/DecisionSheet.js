import { BottomSheet, Button, Form, useForm } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';

/** A FormSheet for an act that takes only choices. Nothing is typed in it, so closing it asks no question. */
export function DecisionSheet({ title, submitLabel, danger, disabledReason, onClose, onSaved, children, ...options }) {
  const offlineReason = useOfflineReason();
  const form = useForm({
    ...options,
    onSaved(result, details) {
      onClose();
      onSaved(result, details);
    },
  });
  const footer = (
    <Button
      variant={danger ? 'danger' : 'filled'}
      label={submitLabel}
      busy={Boolean(form.busyWith)}
      disabledReason={offlineReason || disabledReason}
      onPress={() => form.submit()}
    />
  );
  return (
    <BottomSheet title={title} onClose={onClose} scrollRef={form.scrollRef} footer={footer}>
      <Form form={form}>{children}</Form>
    </BottomSheet>
  );
}
