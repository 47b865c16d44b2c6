import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { ToastHost } from './components/organisms/ToastHost';
import { useAccountLifecycle } from './hooks/useAccountLifecycle';
import { useCoreLifecycle } from './hooks/useCoreLifecycle';
import { useEntitlementLifecycle } from './hooks/useEntitlementLifecycle';
import { useExamLifecycle } from './hooks/useExamLifecycle';
import { RuntimeContext } from './hooks/useRuntime';
import { useSupportLifecycle } from './hooks/useSupportLifecycle';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppRuntime } from './stores/appRuntime';
import { PaletteContext, usePaletteName } from './theme';

/** Work that goes on whichever screen is open. It renders nothing, so it re-renders nothing. */
function BackgroundTasks() {
  useCoreLifecycle();
  useAccountLifecycle();
  useEntitlementLifecycle();
  useExamLifecycle();
  useSupportLifecycle();
  return null;
}

export function LoadedApp({ runtime }: { runtime: AppRuntime }) {
  const appearance = useStore(runtime.settings, (settings) => settings.appearance);
  const systemPalette = usePaletteName();
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <PaletteContext value={appearance === 'system' ? systemPalette : appearance}>
          <BackgroundTasks />
          <RootNavigator />
          <ToastHost />
        </PaletteContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
