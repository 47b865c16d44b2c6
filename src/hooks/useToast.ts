import { useCallback } from 'react';

import type { Toast } from '../stores/toastStore';
import { useRuntime } from './useRuntime';

export function useToast(): (message: string, tone?: Toast['tone']) => void {
  const { toasts } = useRuntime();
  return useCallback(
    (message, tone = 'info') => toasts.setState({ toast: { message, tone } }),
    [toasts],
  );
}
