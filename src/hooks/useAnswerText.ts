import { useTranslation } from 'react-i18next';

/** Returns a function that gives the display text of an option or answer. */
export function useAnswerText(): (answer: string, isTrueFalse: boolean) => string {
  const { t } = useTranslation();
  return (answer, isTrueFalse) => {
    if (!isTrueFalse) return answer;
    return answer === 'true' ? t('common.true') : t('common.false');
  };
}
