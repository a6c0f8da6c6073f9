import { useIsFocused, useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon, Label, SectionHeading, showToast, Stack, Touchable } from '../../components';
import { useApplication } from '../../hooks/useApplication';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useRecentActions, useRecentItems } from '../../hooks/useRecentItems';
import { useTask } from '../../hooks/useTasks';

const SHOWN = 5;

const RECORDS = {
  lead: { icon: UserRound, screen: 'Student', useRecord: useLeadFile },
  application: { icon: GraduationCap, screen: 'Application', useRecord: useApplication },
  task: { icon: SquareCheckBig, screen: 'Task', useRecord: useTask },
};

const GONE_MESSAGES = { removed: 'state.removed', not_available: 'state.notAvailable' };

/** The record opens at once from saved data. This shares that screen's read, and steps back if the record turns out to be gone. */
function GoneWatcher({ item: { record_type, record_id } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drop } = useRecentActions();
  const { useRecord } = RECORDS[record_type];
  const { data, error } = useRecord(record_id);
  const message = GONE_MESSAGES[error?.code];
  const wasMerged = Boolean(data) && data.id !== record_id;

  useEffect(() => {
    if (message || wasMerged) drop(record_type, record_id);
    if (!message) return;
    showToast(t(message));
    const stack = navigation.getParent();
    if (stack.getState().routes.at(-1).params?.id === record_id) stack.goBack();
  }, [message, wasMerged, drop, record_type, record_id, navigation, t]);
  return null;
}

export function RecentStrip() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { gutter } = useTheme();
  const items = useRecentItems().slice(0, SHOWN);
  const [tapped, setTapped] = useState(null);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) setTapped(null);
  }, [isFocused]);

  function open(item) {
    setTapped(item);
    navigation.navigate(RECORDS[item.record_type].screen, { id: item.record_id });
  }

  if (items.length === 0 && !tapped) return null;
  return (
    <Stack gap={4} testID="recent">
      <SectionHeading title={t('recent')} />
      {/* Keyed by the newest, so that the strip is back at its start when that changes. */}
      <ScrollView
        key={items[0]?.record_id}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: gutter }}>
        {items.map((item) => (
          <Item key={item.record_id} onPress={() => open(item)}>
            <Icon icon={RECORDS[item.record_type].icon} size={18} />
            <Name numberOfLines={2}>{item.title}</Name>
          </Item>
        ))}
      </ScrollView>
      {tapped && <GoneWatcher key={`gone ${tapped.record_id}`} item={tapped} />}
    </Stack>
  );
}

const Item = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  max-width: 230px;
  min-height: 52px;
  padding: 6px 14px 6px 12px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Name = styled(Label)`
  flex-shrink: 1;
`;
