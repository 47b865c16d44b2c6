import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { TAP_GUARD_MS } from '../../src/components/atoms/TapGuard';
import { LoadedApp } from '../../src/LoadedApp';
import { PlatformProviders } from '../../src/PlatformProviders';
import type { AppRuntime } from '../../src/stores/appRuntime';
import { loadTestRuntime, type TestRuntimeOptions } from './testRuntime';

interface RenderAppOptions extends TestRuntimeOptions {
  hasOnboarded?: boolean;
  /** Arranges the state before the first render. */
  prepare?: (runtime: AppRuntime) => void | Promise<void>;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on its real stores, and switches Jest to fake timers. */
export async function renderApp({
  hasOnboarded = true,
  prepare,
  ...options
}: RenderAppOptions = {}): Promise<AppRuntime> {
  jest.useRealTimers();
  const runtime = await loadTestRuntime(options);
  if (hasOnboarded) runtime.settings.setState({ hasOnboarded });
  await prepare?.(runtime);
  jest.useFakeTimers();
  render(
    <PlatformProviders>
      <LoadedApp runtime={runtime} />
    </PlatformProviders>,
  );
  await advanceTime(TAP_GUARD_MS);
  return runtime;
}

/** Presses a control, then waits as long as a learner's next tap would. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(TAP_GUARD_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function pressTab(name: string): Promise<void> {
  fireEvent.press(screen.getByTestId(`tab-${name}`));
  await advanceTime(TAP_GUARD_MS);
}
