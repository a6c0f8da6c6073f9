import { LIMITS } from '@admissions/rules';
import Files from 'lucide-react-native/icons/files';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddDisc, PagedList, SectionHeading, showToast } from '../../components';
import { useDocumentUploads } from '../../hooks/useDocumentUploads';
import { useLeadFile } from '../../hooks/useLeadFile';
import { usePagedList } from '../../hooks/usePagedList';
import { wordFor } from '../../locales/words';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';
import { Checklist } from './Checklist';
import { DocumentRow } from './DocumentRow';
import { NewSheet } from './DocumentSheets';
import { UploadRow } from './UploadRow';
import { useDocumentActions } from './useDocumentActions';
import { usePickDocument } from './usePickDocument';

/** A file's name may be longer than a document's. The cut leaves no half of a character behind. */
const nameOf = (picked) => picked.name.slice(0, LIMITS.shortText).replace(/[\uD800-\uDBFF]$/, '');

/** The file carries one page of documents. Only a longer list is read by itself. */
function useDocuments(file) {
  const { refresh } = useLeadFile(file.id);
  const isLong = file.documents.length >= LIMITS.pageRows;
  const paged = usePagedList('/documents', { lead_id: file.id }, { enabled: isLong });
  return isLong && paged.items.length > 0 ? paged : { items: file.documents, refresh };
}

export function DocumentsSegment({ file, canEdit }) {
  const { t } = useTranslation('documents');
  const documents = useDocuments(file);
  const { uploads, start, retry, drop } = useDocumentUploads(file);
  const actions = useDocumentActions();
  const pick = usePickDocument();
  const disabledReason = useChangeBlocker(file);
  const [undescribed, setUndescribed] = useState(null);
  const list = useRef(null);

  // She may be on another screen by the time that it ends.
  async function announce(name, sending) {
    const { document, error } = await sending;
    if (document || error) showToast(t(document ? 'upload.done' : 'upload.failed', { name }));
  }

  function send(fields, picked) {
    announce(fields.name, start(fields, picked));
    list.current?.scrollToOffset({ offset: 0 });
  }

  const addMissing = (kind) => pick(wordFor('documentKind', kind), (picked) => send({ kind, name: nameOf(picked) }, picked));
  // There is no point in describing a file that will be refused.
  const addAny = () =>
    pick(t('add'), (picked) => (picked.size > LIMITS.documentBytes ? send({ kind: 'other', name: nameOf(picked) }, picked) : setUndescribed(picked)));

  const header = (
    <>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} onRetry={() => announce(upload.fields.name, retry(upload.id))} onDrop={() => drop(upload.id)} />
      ))}
      <Checklist file={file} onAdd={canEdit && !disabledReason && addMissing} />
      {documents.items.length > 0 && <SectionHeading title={t('title')} count={!documents.hasMore && documents.items.length} />}
    </>
  );

  return (
    <>
      <PagedList
        ref={list}
        query={documents}
        header={header}
        renderItem={(document) => <DocumentRow document={document} onMenu={canEdit && (() => actions.openMenu(document))} />}
        empty={{ icon: Files, title: t('empty'), message: canEdit && t('emptyHelp') }}
        clearDisc={canEdit}
      />
      {canEdit && <AddDisc label={t('add')} disabledReason={disabledReason} onPress={addAny} />}
      {undescribed && <NewSheet picked={undescribed} name={nameOf(undescribed)} onSend={send} onClose={() => setUndescribed(null)} />}
      {actions.sheet}
    </>
  );
}
