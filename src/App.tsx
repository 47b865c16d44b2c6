import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { FatalError } from './components/organisms/FatalError';
import { LoadedApp } from './LoadedApp';
import { PlatformProviders } from './PlatformProviders';
import type { AppServices } from './services/appServices';
import { deviceStorage } from './services/storage/deviceStorage';
import { type AppRuntime, loadAppRuntime } from './stores/appRuntime';

type Launch =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; runtime: AppRuntime };

const runtimesByServices = new WeakMap<AppServices, Promise<AppRuntime>>();

/**
 * Android can recreate the activity, and so remount the app, inside one JavaScript engine. A second
 * runtime on the same storage would overwrite the records of the first.
 */
function getRuntime(services: AppServices): Promise<AppRuntime> {
  const runtime = runtimesByServices.get(services) ?? loadAppRuntime(services, deviceStorage);
  runtimesByServices.set(services, runtime);
  runtime.catch(() => runtimesByServices.delete(services));
  return runtime;
}

function AppLauncher({ services }: { services: AppServices }) {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });
  const isLoading = launch.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    // By default NetInfo polls a third party's server. Only its `isConnected` is used here.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    getRuntime(services).then(
      (runtime) => setLaunch({ status: 'ready', runtime }),
      (error: unknown) => {
        services.crashReporter.reportError(error);
        setLaunch({ status: 'failed' });
      },
    );
  }, [services, isLoading]);

  // The native splash screen stays up until one of the other two states hides it.
  if (launch.status === 'loading') return null;
  if (launch.status === 'failed') {
    return <FatalError kind="launchError" onRetry={() => setLaunch({ status: 'loading' })} />;
  }
  return (
    <ErrorBoundary
      onError={(error) => services.crashReporter.reportError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <FatalError kind="crash" onRetry={() => resetErrorBoundary()} />
      )}
    >
      <LoadedApp runtime={launch.runtime} />
    </ErrorBoundary>
  );
}

export function App({ services }: { services: AppServices }) {
  return (
    <PlatformProviders>
      <AppLauncher services={services} />
    </PlatformProviders>
  );
}
