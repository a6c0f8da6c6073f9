import { DOCUMENT_TYPES } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { useActionMenu } from '../../components';
import { pickFile, pickPhoto, takePhoto } from '../../services/device/pickers';
import { explainPickFailure } from './explainPickFailure';

const SOURCES = { camera: takePhoto, library: pickPhoto, files: () => pickFile({ types: DOCUMENT_TYPES }) };

/** Returns `pick(title, onPicked)`: it asks where the document is, opens that picker, and explains a refusal. */
export function usePickDocument() {
  const { t } = useTranslation('documents');
  const openMenu = useActionMenu();

  return (title, onPicked) =>
    openMenu({
      title,
      actions: Object.entries(SOURCES).map(([source, pick]) => ({
        label: t(`pick.${source}`),
        onPress: () => pick().then((picked) => picked && onPicked(picked), explainPickFailure),
      })),
    });
}
