import { useTranslation } from 'react-i18next';
import { Body, Screen, ScrollBody, SectionHeading, Stack } from '../../components';

/** A page of `sections` from the settings' words, each a heading and its text. */
function TextPage({ page }) {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t(`${page}.title`)}>
      <ScrollBody gap={16}>
        {Object.values(t(`${page}.sections`, { returnObjects: true })).map(({ heading, text }) => (
          <Stack key={heading} gap={0}>
            <SectionHeading title={heading} />
            <Body selectable>{text}</Body>
          </Stack>
        ))}
      </ScrollBody>
    </Screen>
  );
}

export const PrivacyScreen = () => <TextPage page="privacy" />;

export const AboutScreen = () => <TextPage page="about" />;

export const HelpScreen = () => <TextPage page="help" />;
