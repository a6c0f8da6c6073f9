import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Fill, Inline } from './Layout';
import { PINNED_SCALE } from './Text';

/** The footer of a sheet whose filters take effect at once. */
export function FilterFooter({ showLabel, onReset, onShow }) {
  const { t } = useTranslation();
  return (
    <Inline>
      <Button label={t('search.reset')} maxFontSizeMultiplier={PINNED_SCALE} onPress={onReset} />
      <Fill>
        <Button variant="filled" label={showLabel} maxFontSizeMultiplier={PINNED_SCALE} onPress={onShow} />
      </Fill>
    </Inline>
  );
}
