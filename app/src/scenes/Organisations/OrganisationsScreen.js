import { useTranslation } from 'react-i18next';
import { Card, Chip, Heading, Inline } from '../../components';
import { useSearchedList } from '../../hooks/useSearchedList';
import { wordFor } from '../../locales/words';
import { DirectoryScreen } from '../More/DirectoryScreen';
import { countryName } from './countries';

const TYPE_TONES = { agency: 'primary', institution: 'info', operator: 'warning' };

export function OrganisationsScreen({ navigation }) {
  const { t } = useTranslation('catalogue');
  const row = ({ id, name, type, default_country }) => (
    <Card onPress={() => navigation.navigate('OrganisationForm', { id })}>
      <Heading>{name}</Heading>
      <Inline wrap gap={6}>
        <Chip label={wordFor('organisationType', type)} tone={TYPE_TONES[type]} />
        {Boolean(default_country) && <Chip label={countryName(default_country)} />}
      </Inline>
    </Card>
  );
  return (
    <DirectoryScreen
      title={t('organisations.title')}
      searchLabel={t('organisations.search')}
      list={useSearchedList('/organisations')}
      renderItem={row}
      add={{ label: t('organisations.add'), onPress: () => navigation.navigate('OrganisationForm') }}
    />
  );
}
