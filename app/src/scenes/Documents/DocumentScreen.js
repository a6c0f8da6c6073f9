import { can } from '@admissions/rules';
import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Fill, Inline, RecordFrame, Screen } from '../../components';
import { useAccount } from '../../hooks/reading/useAccount';
import { useResource } from '../../hooks/useResource';
import { wordFor } from '../../locales/words';
import { DocumentTags } from './DocumentTags';
import { useDocumentActions } from './useDocumentActions';
import { DocumentViewer } from './viewer/DocumentViewer';

export function DocumentScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('documents');
  const canEdit = can(useAccount().user, 'work_leads');
  const query = useResource(`/documents/${params.id}`);
  const actions = useDocumentActions({ onDeleted: () => navigation.isFocused() && navigation.goBack() });

  function footerOf(document) {
    const { verify, reject } = actions.actionsFor(document);
    return (
      <>
        <DocumentTags document={document} />
        {Boolean(document.rejection_reason) && <Caption tone="danger">{document.rejection_reason}</Caption>}
        {canEdit && document.status === 'uploaded' && (
          <Inline>
            <Fill>
              <Button compact variant="danger" {...reject} />
            </Fill>
            <Fill>
              <Button compact variant="filled" icon={Check} busy={actions.busy} {...verify} />
            </Fill>
          </Inline>
        )}
      </>
    );
  }

  return (
    <RecordFrame query={query} title={t('one')}>
      {(document) => (
        <Screen
          title={wordFor('documentKind', document.kind)}
          subtitle={document.name}
          actions={[canEdit && { label: t('common:moreActions'), icon: EllipsisVertical, onPress: () => actions.openMenu(document) }]}
          footer={footerOf(document)}>
          <DocumentViewer key={document.id} document={document} />
          {actions.sheet}
        </Screen>
      )}
    </RecordFrame>
  );
}
