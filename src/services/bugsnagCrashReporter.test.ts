import Bugsnag from '@bugsnag/react-native';

import { createBugsnagCrashReporter } from './bugsnagCrashReporter';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  isStarted: jest.fn(() => false),
  notify: jest.fn(),
  leaveBreadcrumb: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function getStartOptions() {
  createBugsnagCrashReporter('key').start();
  return Bugsnag.start.mock.calls[0][0];
}

test('without a key Bugsnag is never called', () => {
  const reporter = createBugsnagCrashReporter(undefined);
  reporter.start();
  reporter.reportError(new Error('Failure'));
  reporter.leaveBreadcrumb('Sync failed');
  for (const method of ['start', 'notify', 'leaveBreadcrumb']) {
    expect(Bugsnag[method]).not.toHaveBeenCalled();
  }
});

test('the app starts when the native client did not', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  Bugsnag.start.mockImplementationOnce(() => {
    throw new Error('Configuration could not be loaded from native client');
  });
  expect(createBugsnagCrashReporter('key').start).not.toThrow();
});

test('console and request breadcrumbs are discarded', () => {
  const { onBreadcrumb } = getStartOptions();
  const types = ['log', 'request', 'manual', 'state', 'user'];
  expect(types.filter((type) => onBreadcrumb({ type }))).toEqual(['manual', 'state']);
});

test('an address, a token and a code are removed from error messages', () => {
  const event = {
    errors: [{ errorMessage: 'Status 401: "ann@example.com" eyJhbG.c-1.sig 123456' }],
  };
  getStartOptions().onError(event);
  expect(event.errors[0].errorMessage).toBe('Status 401: "[redacted]" [redacted] [redacted]');
});
