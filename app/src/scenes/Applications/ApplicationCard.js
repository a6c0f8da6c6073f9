import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Caption, Card, Divider, Fill, Heading, Icon, Inline, Subline } from '../../components';
import { attentionTone, attentionWords } from './attentionWords';
import { StageProgress } from './StageProgress';

const MOST_REASONS = 2;

export const courseOf = ({ programme, intake }) => [programme, intake].filter(Boolean).join(' · ');

function Reason({ reason }) {
  const tone = attentionTone(reason);
  return (
    <Inline top gap={6}>
      <Icon icon={TriangleAlert} tone={tone} size={17} />
      <Fill>
        <Caption tone={tone} numberOfLines={3}>
          {attentionWords(reason)}
        </Caption>
      </Fill>
    </Inline>
  );
}

/** With `showStudent` it is headed by the student, for a list across files. `footer` is a control under the pressable part. */
export function ApplicationCard({ application, showStudent, reasons = [], footer }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const { id, student_name, institution_name, agency_name } = application;
  const course = courseOf(application);
  return (
    <Surface testID="application">
      <Card onPress={() => navigation.navigate('Application', { id })}>
        <Heading numberOfLines={showStudent ? 3 : undefined}>{showStudent ? student_name : institution_name}</Heading>
        {showStudent && <Subline numberOfLines={2}>{agency_name ? t('fromAgency', { agency: agency_name }) : institution_name}</Subline>}
        {Boolean(course) && (
          <Subline tone={showStudent ? 'quiet' : 'primary'} numberOfLines={3}>
            {course}
          </Subline>
        )}
        <StageProgress application={application} />
        {reasons.slice(0, MOST_REASONS).map((reason, index) => (
          <Reason key={index} reason={reason} />
        ))}
        {reasons.length > MOST_REASONS && <Caption>{t('attention.more', { count: reasons.length - MOST_REASONS })}</Caption>}
      </Card>
      {footer && <Divider />}
      {footer}
    </Surface>
  );
}

const Surface = styled.View`
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;
