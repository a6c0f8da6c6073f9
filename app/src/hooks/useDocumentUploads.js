import { useEffect } from 'react';
import { documentUploads, dropUpload, sendUpload, startUpload } from '../services/documentUploads';
import { useObservable } from './reading/useAccount';

/** The uploads to a student's file that are under way or have failed. Each leaves the list when its document joins the file. */
export function useDocumentUploads(file) {
  const all = useObservable(documentUploads);
  const hasArrived = ({ id }) => file.documents.some((document) => document.id === id);
  // One whose answer is still on its way is left to finish.
  const finished = all.find((item) => hasArrived(item) && (item.error || item.isSent))?.id;
  useEffect(() => {
    if (finished) dropUpload(finished);
  }, [finished]);

  return {
    uploads: all.filter((item) => item.fields.lead_id === file.id && !hasArrived(item)),
    start: (fields, picked) => startUpload({ ...fields, lead_id: file.id }, picked),
    retry: sendUpload,
    drop: dropUpload,
  };
}
