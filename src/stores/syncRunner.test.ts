import { interceptPath, offlineNetwork } from '../../dev/testing/standInAdapter';
import { ANN, createStandIn, TestDevice } from '../../dev/testing/TestDevice';

let device;

beforeEach(async () => {
  device = await TestDevice.launch(createStandIn(), ANN);
});

afterEach(() => jest.useRealTimers());

test('any number of triggers during a sync schedule one more', async () => {
  const triggeredRuns = [];
  let pullCount = 0;
  device.network = interceptPath('/progress', (_request, forward) => {
    pullCount += 1;
    if (pullCount === 1) triggeredRuns.push(device.sync(), device.sync(), device.sync());
    return forward();
  });
  await device.sync();
  await Promise.all(triggeredRuns);
  expect(pullCount).toBe(2);
});

test('no request is sent before Retry-After has elapsed', async () => {
  jest.useFakeTimers();
  device.network = jest.fn(() => ({ status: 429, headers: { 'retry-after': '90' } }));
  await expect(device.sync()).rejects.toThrow('429');
  jest.advanceTimersByTime(89_000);
  await expect(device.sync()).rejects.toThrow('429');
  expect(device.network).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(1000);
  await expect(device.sync()).rejects.toThrow('429');
  expect(device.network).toHaveBeenCalledTimes(2);
});

test('each failed sync leaves a breadcrumb with only its cause', async () => {
  const leaveBreadcrumb = jest.spyOn(device.services.crashReporter, 'leaveBreadcrumb');
  const networks = [offlineNetwork, () => ({ status: 502 }), () => ({ status: 200, body: ANN })];
  for (const network of networks) {
    device.network = network;
    await expect(device.sync()).rejects.toThrow();
  }
  expect(leaveBreadcrumb.mock.calls).toEqual([
    ['Sync failed', { cause: 'connection', failureCount: 1 }],
    ['Sync failed', { cause: 502, failureCount: 2 }],
    ['Sync failed', { cause: 'ValiError', failureCount: 3 }],
  ]);
});
