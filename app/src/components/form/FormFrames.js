import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Fill, Inline } from '../Layout';
import { Screen } from '../Screen';
import { ScrollBody } from '../ScrollBody';
import { PINNED_SCALE } from '../Text';
import { Form } from './Form';
import { screenDraftKey } from './useDraft';
import { useForm } from './useForm';
import { mayLeave, useLeaveGuard } from './useLeaveGuard';

const SECONDARY = { minHeight: 52, maxWidth: '62%' };

function SubmitButtons({ form, submitLabel, secondary, disabledReason }) {
  const { t } = useTranslation();
  return (
    // One row, because with the keyboard open a small phone has little height left for the fields.
    <Inline top>
      {secondary && (
        <Button
          variant="text"
          compact
          style={SECONDARY}
          maxFontSizeMultiplier={PINNED_SCALE}
          label={secondary.label}
          busy={form.busyWith === secondary.intent}
          disabledReason={disabledReason}
          onPress={() => form.submit(secondary.intent)}
        />
      )}
      <Fill>
        <Button
          variant="filled"
          maxFontSizeMultiplier={secondary ? PINNED_SCALE : undefined}
          label={submitLabel ?? t('save')}
          busy={form.busyWith === 'save'}
          disabledReason={disabledReason}
          onPress={() => form.submit()}
        />
      </Fill>
    </Inline>
  );
}

/**
 * A whole screen that is a form. Takes useForm's options; `secondary` ({label, intent}) adds a second way to save.
 * `keepsDraft` stores what is typed, with the way back to this screen. Leave it off a form that holds a password.
 */
export function FormScreen({ title, subtitle, actions, header, keepsDraft, children, ...options }) {
  const route = useRoute();
  const draft = keepsDraft ? { key: screenDraftKey(route), screen: route.name, params: route.params, title, subtitle } : undefined;
  const form = useForm({ ...options, draft });
  useLeaveGuard(form);
  return (
    <Screen title={title} subtitle={subtitle} actions={actions} header={header} hideUnsent footer={<SubmitButtons form={form} {...options} />}>
      <ScrollBody ref={form.scrollRef}>
        <Form form={form}>{children}</Form>
      </ScrollBody>
    </Screen>
  );
}

function OpenFormSheet({ title, onClose, onSaved, children, ...options }) {
  const form = useForm({
    ...options,
    onSaved(result, details) {
      if (details.intent === 'save') onClose();
      onSaved?.(result, details);
    },
  });
  useLeaveGuard(form);
  const close = async () => (await mayLeave(form)) && onClose();
  return (
    <BottomSheet title={title} onClose={close} scrollRef={form.scrollRef} footer={<SubmitButtons form={form} {...options} />}>
      <Form form={form}>{children}</Form>
    </BottomSheet>
  );
}

/** A short form in a bottom sheet. It starts afresh each time that it opens, and closes itself once saved. */
export const FormSheet = ({ visible = true, ...rest }) => (visible ? <OpenFormSheet {...rest} /> : null);
