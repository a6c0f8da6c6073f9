import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';
import { Label, PINNED_SCALE } from './Text';
import { Touchable } from './Touchable';

/** Sits in a Screen's header, or with `onSheet` in the body. `onFilter` adds the filter button. */
export function SearchPill({ value, onChange, label, onFilter, filterCount = 0, onSheet }) {
  const { t } = useTranslation();
  const name = label ?? t('search.label');
  return (
    <Pill $onSheet={onSheet}>
      <Icon icon={Search} tone="quiet" size={18} />
      <Query
        role="searchbox"
        aria-label={name}
        placeholder={name}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={PINNED_SCALE}
      />
      {Boolean(value) && <IconButton icon={X} tone="quiet" size={18} label={t('search.clear')} onPress={() => onChange('')} />}
      {onFilter && (
        <Filters label={filterCount ? t('search.activeFilters', { count: filterCount }) : t('search.filters')} onPress={onFilter}>
          <Icon icon={SlidersHorizontal} size={20} />
          {filterCount > 0 && (
            <Count tone="onAccent" maxFontSizeMultiplier={PINNED_SCALE}>
              {filterCount}
            </Count>
          )}
        </Filters>
      )}
    </Pill>
  );
}

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  padding: 0px 4px 0px 16px;
  border-radius: 24px;
  background-color: ${({ theme, $onSheet }) => theme.colors[$onSheet ? 'card' : 'sheet']};
`;

const Query = styled(Input)`
  min-height: 46px;
  padding: 8px 10px;
`;

const Filters = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  min-height: ${({ theme }) => theme.target}px;
  padding: 0px 12px;
`;

const Count = styled(Label)`
  min-width: 20px;
  border-radius: 10px;
  overflow: hidden;
  font-size: 12px;
  text-align: center;
  background-color: ${({ theme }) => theme.colors.accent};
`;
