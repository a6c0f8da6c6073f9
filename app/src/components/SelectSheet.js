import { foldedWords } from '@admissions/rules';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { BottomSheet } from './BottomSheet';
import { PagedList } from './PagedList';
import { OptionRow } from './Rows';
import { SearchPill } from './SearchPill';

const LONGEST_WITHOUT_SEARCH = 9;

/** The options whose words hold every word typed, whatever the case and accents. */
export function matchOptions(options, typed) {
  const words = foldedWords(typed);
  return options.filter(({ label, description }) => {
    const text = foldedWords(`${label} ${description ?? ''}`).join(' ');
    return words.every((word) => text.includes(word));
  });
}

/**
 * Picks one of `options` ({value, label, description?}). A long list gets a search.
 * With `onSearch` the caller does the searching, and its `query` gives the list its states and pages.
 */
export function SelectSheet({ title, options, value, onSelect, onClose, onSearch, query, empty }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const isLong = Boolean(onSearch || query) || options.length > LONGEST_WITHOUT_SEARCH || options.length === 0;

  const search = (text) => {
    setTyped(text);
    onSearch?.(text);
  };
  const close = () => {
    onSearch?.('');
    onClose();
  };
  const choose = (option) => {
    close();
    onSelect(option.value, option);
  };
  const row = (option) => (
    <OptionRow
      key={isLong ? undefined : String(option.value)}
      label={option.label}
      description={option.description}
      selected={option.value === value}
      onPress={() => choose(option)}
    />
  );

  return (
    <BottomSheet title={title} onClose={close} tall={isLong} gap={0}>
      {isLong ? (
        <>
          <SearchLine>
            <SearchPill onSheet value={typed} onChange={search} />
          </SearchLine>
          <PagedList
            items={onSearch ? options : matchOptions(options, typed)}
            query={query}
            keyExtractor={(option) => String(option.value)}
            renderItem={row}
            gap={0}
            empty={typed ? { icon: SearchX, message: t('search.noMatch') } : (empty ?? { message: t('form.noOptions') })}
          />
        </>
      ) : (
        options.map(row)
      )}
    </BottomSheet>
  );
}

const SearchLine = styled.View`
  padding: 6px ${({ theme }) => theme.gutter}px 0px;
`;
