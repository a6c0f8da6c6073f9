import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Fill, Inline } from './Layout';

/** The footer of a sheet whose filters take effect at once. */
export function FilterFooter({ showLabel, onReset, onShow }) {
  const { t } = useTranslation();
  return (
    <Inline>
      <Button label={t('search.reset')} onPress={onReset} />
      <Fill>
        <Button variant="filled" label={showLabel} onPress={onShow} />
      </Fill>
    </Inline>
  );
}
