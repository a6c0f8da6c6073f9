import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useWrite } from '../../hooks/useWrite';
import { useEdit } from '../Editing/useEdit';

/** The props of a FormScreen that adds to the list at `path`, or edits one `record` of it. `fields` is as `useEdit` takes it. */
export function useCatalogueForm(path, record, fields) {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const { create } = useWrite();
  const saveEdit = useEdit({ path: `${path}/${record?.id}`, record, fields });
  return {
    disabledReason: useOfflineReason(),
    onSubmit: record ? saveEdit : (input) => create(path, input),
    onSaved({ name }) {
      navigation.goBack();
      showToast(t('saved', { name }));
    },
  };
}
