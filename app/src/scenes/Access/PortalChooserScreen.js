import { ROLES } from '@admissions/rules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import {
  Banner,
  Body,
  Button,
  Caption,
  Card,
  Chip,
  Fill,
  Heading,
  Icon,
  Inline,
  Screen,
  ScrollBody,
  SectionHeading,
  Stack,
  Subline,
  Title,
  useRoom,
} from '../../components';
import { useSession } from '../../hooks/useSession';
import { wordFor } from '../../locales/words';

const ICONS = { counsellor: GraduationCap, institution: Landmark, admin: ShieldCheck };
const ENDINGS = { signed_out: 'chooser.signed_out', deactivated: 'signIn.inactive' };

function PortalTile({ portal, isLastUsed, onPress }) {
  const { t } = useTranslation('access');
  const { isCramped } = useRoom();
  return (
    <Card onPress={onPress}>
      <TileLine gap={14}>
        {!isCramped && (
          <Emblem>
            <Icon icon={ICONS[portal]} tone="onHeader" size={26} />
          </Emblem>
        )}
        <Fill gap={2}>
          <Inline wrap>
            <Heading>{wordFor('role', portal)}</Heading>
            {isLastUsed && <Chip tone="primary" label={t('chooser.lastUsed')} />}
          </Inline>
          <Subline tone="quiet">{t(`chooser.${portal}`)}</Subline>
        </Fill>
        <Icon icon={ChevronRight} tone="quiet" size={20} />
      </TileLine>
    </Card>
  );
}

export function PortalChooserScreen({ navigation }) {
  const { t } = useTranslation('access');
  const { portal: remembered, endedBy, choosePortal } = useSession();

  function enter(portal) {
    choosePortal(portal);
    navigation.navigate('SignIn');
  }

  return (
    <Screen header={<Brand />}>
      <ScrollBody>
        {Boolean(endedBy) && <Banner tone="warning" message={t(ENDINGS[endedBy])} />}
        <SectionHeading title={t('chooser.heading')} />
        {ROLES.map((portal) => (
          <PortalTile key={portal} portal={portal} isLastUsed={portal === remembered} onPress={() => enter(portal)} />
        ))}
        <Fill />
        <Caption centred>{t('chooser.accountsAreIssued')}</Caption>
        <Links wrap>
          <Button variant="text" compact label={t('settings:privacy.title')} onPress={() => navigation.navigate('Privacy')} />
          <Button variant="text" compact label={t('settings:help.title')} onPress={() => navigation.navigate('Help')} />
          <Button variant="text" compact label={t('settings:about.title')} onPress={() => navigation.navigate('About')} />
        </Links>
      </ScrollBody>
    </Screen>
  );
}

function Brand() {
  const { t } = useTranslation('access');
  const { isShort } = useRoom();
  return (
    <Stack gap={4} style={isShort ? TIGHT_BRAND : ROOMY_BRAND}>
      {!isShort && <Icon icon={GraduationCap} tone="onHeader" size={52} />}
      <Name role="heading" tone="onHeader" maxFontSizeMultiplier={1.3}>
        {t('common:appName')}
      </Name>
      <Body tone="onHeader" maxFontSizeMultiplier={1.3}>
        {t('chooser.subtitle')}
      </Body>
    </Stack>
  );
}

const ROOMY_BRAND = { paddingBottom: 18 };
// Moves up into the header's empty title line, so that all three portals show on a small phone.
const TIGHT_BRAND = { marginTop: -52 };

const Name = styled(Title)`
  font-size: 34px;
  line-height: 42px;
`;

const Links = styled(Inline)`
  justify-content: center;
`;

const TileLine = styled(Inline)`
  min-height: 72px;
`;

const Emblem = styled.View`
  padding: 13px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.header};
`;
