import { SHEET_TYPES } from '@admissions/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useTransfers } from '../../hooks/useTransfers';
import { saveDownload } from '../../services/device/files';

/** `save(path, params, title, format)` hands a spreadsheet to the person, and resolves to whether they took it. A failure is left in `error`. */
export function useSheetDownload() {
  const { t } = useTranslation('sheets');
  const { download } = useTransfers();
  const [state, setState] = useState({ busy: false, error: null });

  async function save(path, params, title, format) {
    const name = `${title}.${format}`;
    setState({ busy: true, error: null });
    try {
      const outcome = await download(path, params, (request) => saveDownload({ ...request, name, type: SHEET_TYPES[format] }));
      if (outcome === 'saved') showToast(t('savedInDownloads', { name }));
      setState({ busy: false, error: null });
      return outcome !== 'cancelled';
    } catch (error) {
      setState({ busy: false, error });
      return false;
    }
  }

  return { save, ...state };
}
