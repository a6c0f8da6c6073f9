import { ask, Body, Label } from '../../components';
import { i18n } from '../../locales/index';

const version = (heading, value) => (
  <>
    {'\n\n'}
    <Label tone="primary">{heading}</Label>
    {'\n'}
    <Body>{value}</Body>
  </>
);

/** Shows both values of a field that two people changed. Resolves to 'yours', 'theirs', or null when cancelled. */
export function chooseValue({ label, yours, theirs }) {
  const t = i18n.getFixedT(null, 'editing');
  return ask({
    title: t('title', { label }),
    message: (
      <>
        {t('message')}
        {version(t('yours'), yours)}
        {version(t('theirs'), theirs)}
      </>
    ),
    choices: [
      { value: 'yours', label: t('keepYours') },
      { value: 'theirs', label: t('keepTheirs') },
    ],
  });
}
