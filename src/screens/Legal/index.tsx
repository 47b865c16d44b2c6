import { useTranslation } from 'react-i18next';

import { Card } from '../../components/atoms/Card';
import { Stack } from '../../components/atoms/Layout';
import { Text } from '../../components/atoms/Text';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { Screen } from '../../components/templates/Screen';

function LegalScreen({ page }: { page: 'disclaimer' | 'privacy' }) {
  const { t } = useTranslation();
  const sections: Record<string, { title: string; text: string }> = t(`${page}.sections`, {
    returnObjects: true,
  });
  return (
    <Screen header={<ScreenHeader title={t(`${page}.title`)} />}>
      {Object.values(sections).map(({ title, text }) => (
        // Focusable, so that a keyboard can scroll a page that has no control.
        <Card key={title} tabIndex={0}>
          <Stack gap="xs">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textMuted">{text}</Text>
          </Stack>
        </Card>
      ))}
    </Screen>
  );
}

export function DisclaimerScreen() {
  return <LegalScreen page="disclaimer" />;
}

export function PrivacyScreen() {
  return <LegalScreen page="privacy" />;
}
