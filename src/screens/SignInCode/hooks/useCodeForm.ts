import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH } from '../../../domain/signIn';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import { useToast } from '../../../hooks/useToast';
import { getApiFailure } from '../../../services/api/apiError';
import { requestCode } from '../../../services/api/authApi';
import { useResendCountdown } from './useResendCountdown';

const RESEND_DELAY_SECONDS = 30;
const SIGN_IN_SCREEN_COUNT = 2;

function isCodeRefusal(error: unknown): boolean {
  const { errorCode } = getApiFailure(error);
  return errorCode === 'code_incorrect' || errorCode === 'code_expired';
}

export function useCodeForm(email: string) {
  const { t } = useTranslation();
  const { accounts, http } = useRuntime();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const countdown = useResendCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [error, setError] = useState<Error>();

  const verification = useMutation({
    mutationFn: (fullCode: string) => accounts.service.signIn(email, fullCode),
    onMutate: () => setError(undefined),
    onSuccess() {
      showToast(t('signIn.signedIn', { email }), 'success');
      // After a sign-in from Onboarding, the navigator has already replaced these screens.
      if (navigation.isFocused()) navigation.pop(SIGN_IN_SCREEN_COUNT);
    },
    onError(failure) {
      setError(failure);
      if (isCodeRefusal(failure)) setCode('');
    },
  });

  const resending = useMutation({
    mutationFn: () => requestCode(http, email),
    onMutate: () => setError(undefined),
    onSuccess() {
      setCode('');
      countdown.restart();
      showToast(t('signIn.resent'), 'success');
    },
    onError: setError,
  });

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
  }

  const isExpired = getApiFailure(error).errorCode === 'code_expired';
  return {
    code,
    changeCode,
    error,
    isCodeRefused: isCodeRefusal(error),
    verifyCode: () => verification.mutate(code),
    isVerifying: verification.isPending,
    resendCode: () => resending.mutate(),
    isResending: resending.isPending,
    resendDelaySeconds: isExpired ? 0 : countdown.remainingSeconds,
  };
}
