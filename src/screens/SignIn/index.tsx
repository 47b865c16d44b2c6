import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { Stack } from '../../components/atoms/Layout';
import { LinkButton } from '../../components/atoms/LinkButton';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { StepHeading } from '../../components/molecules/StepHeading';
import { TextField } from '../../components/molecules/TextField';
import { Screen } from '../../components/templates/Screen';
import { normalizeEmail } from '../../domain/signIn';
import { useAccountErrorText } from '../../hooks/useAccountErrorText';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';
import { getApiFailure } from '../../services/api/apiError';
import { requestCode } from '../../services/api/authApi';
import { SignInBenefits } from './components/SignInBenefits';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { http, session } = useRuntime();
  const getErrorText = useAccountErrorText();
  const [text, setText] = useState(session.getState().expiredEmail ?? '');
  const [errorText, setErrorText] = useState<string>();
  const { mutate, isPending } = useMutation({
    mutationFn: (email: string) => requestCode(http, email),
  });

  function handleFailure(error: unknown): void {
    const isEmailRefused = getApiFailure(error).errorCode === 'invalid_request';
    setErrorText(isEmailRefused ? t('account.errors.invalidEmail') : getErrorText(error));
  }

  function sendCode(): void {
    const email = normalizeEmail(text);
    setErrorText(email ? undefined : t('account.errors.invalidEmail'));
    if (!email || isPending) return;
    mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError: handleFailure,
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          trailing={
            <LinkButton label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
          }
        />
      }
      footer={<Button label={t('signIn.sendCode')} isLoading={isPending} onPress={sendCode} />}
    >
      <Stack gap="xl">
        <StepHeading icon={CloudUpload} title={t('signIn.title')}>
          {t('signIn.intro')}
        </StepHeading>
        <TextField
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          hint={t('signIn.emailHint')}
          error={errorText}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            setErrorText(undefined);
          }}
          onSubmitEditing={sendCode}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
        />
        <SignInBenefits />
      </Stack>
    </Screen>
  );
}
