import MailCheck from 'lucide-react-native/icons/mail-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { Stack } from '../../components/atoms/Layout';
import { LinkButton } from '../../components/atoms/LinkButton';
import { Text } from '../../components/atoms/Text';
import { FieldNote } from '../../components/molecules/FieldNote';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { StepHeading } from '../../components/molecules/StepHeading';
import { Screen } from '../../components/templates/Screen';
import { CODE_LENGTH } from '../../domain/signIn';
import { useAccountErrorText } from '../../hooks/useAccountErrorText';
import { formatClock } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { CodeInput } from './components/CodeInput';
import { useCodeForm } from './hooks/useCodeForm';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const getErrorText = useAccountErrorText();
  const form = useCodeForm(email);
  const isResendDelayed = form.resendDelaySeconds > 0;
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('signIn.verify')}
          isDisabled={form.code.length < CODE_LENGTH}
          isLoading={form.isVerifying}
          onPress={form.verifyCode}
        />
      }
    >
      <Stack gap="xl">
        <StepHeading icon={MailCheck} title={t('signIn.codeTitle')}>
          {t('signIn.codeIntro')}
          <Text variant="option" weight="semibold">
            {email}
          </Text>
        </StepHeading>
        <Stack gap="sm">
          <CodeInput code={form.code} isInvalid={form.isCodeRefused} onChange={form.changeCode} />
          <FieldNote
            error={form.error ? getErrorText(form.error) : undefined}
            hint={t('signIn.codeHint')}
          />
        </Stack>
      </Stack>
      <Stack gap="none">
        <LinkButton
          icon={RotateCw}
          label={
            isResendDelayed
              ? t('signIn.resendIn', { time: formatClock(form.resendDelaySeconds) })
              : t('signIn.resend')
          }
          isDisabled={isResendDelayed || form.isResending}
          onPress={form.resendCode}
        />
        <LinkButton
          icon={Pencil}
          label={t('signIn.changeEmail')}
          onPress={() => navigation.goBack()}
        />
      </Stack>
    </Screen>
  );
}
