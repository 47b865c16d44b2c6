import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl, pressTab } from '../../../dev/testing/renderApp';
import { renderWithStandIn } from '../../../dev/testing/renderWithStandIn';
import { offlineNetwork, onlineNetwork } from '../../../dev/testing/standInAdapter';
import { ANN, listServerIds } from '../../../dev/testing/TestDevice';

async function openSettings(email) {
  const app = await renderWithStandIn({ email });
  await pressTab('Settings');
  return app;
}

async function recordAnswers({ recorder }, count) {
  act(() => {
    for (let index = 0; index < count; index += 1) {
      recorder.recordAnswer({ itemId: 'fees-mcq-1', mode: 'mcq', correct: true });
    }
  });
  await advanceTime(2500);
}

test('the backup status counts waiting answers, and Retry uploads them', async () => {
  const { api, connection, runtime } = await openSettings(ANN);
  connection.network = offlineNetwork;
  act(() => runtime.recorder.markHard(['fees-mcq-2']));
  await recordAnswers(runtime, 3);
  await advanceTime(100);
  expect(screen.getByText('3 answers waiting')).toBeOnTheScreen();
  connection.network = onlineNetwork;
  await pressButton('Retry');
  expect(screen.getByText('All progress is backed up')).toBeOnTheScreen();
  expect(listServerIds(api, ANN)).toHaveLength(4);
});

test('Retry sends the request while NetInfo says offline', async () => {
  const { api, connection, runtime } = await openSettings(ANN);
  act(() => onlineManager.setOnline(false));
  connection.network = offlineNetwork;
  await recordAnswers(runtime, 1);
  connection.network = onlineNetwork;
  await pressButton('Retry');
  expect(listServerIds(api, ANN)).toHaveLength(1);
});

test('a 401 prompts for a sign-in with the address filled in', async () => {
  const { api, runtime } = await openSettings(ANN);
  api.auth.accountsByToken.clear();
  await recordAnswers(runtime, 1);
  expect(screen.getByText(/^You've been signed out/)).toBeOnTheScreen();
  await pressButton(/^Sign in again/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(ANN);
});

test('sign-out warns of progress that is not backed up', async () => {
  const { connection, runtime } = await openSettings(ANN);
  connection.network = offlineNetwork;
  await recordAnswers(runtime, 1);
  await pressButton('Sign out');
  expect(screen.getByText(/^Some progress isn't backed up yet/)).toBeOnTheScreen();
});

test("a guest's reset happens only after the confirmation", async () => {
  const { runtime } = await openSettings();
  await recordAnswers(runtime, 1);
  await pressButton('Reset progress');
  await pressButton('Cancel');
  expect(runtime.summary.getState().statsByItemId.size).toBe(1);
  await pressButton('Reset progress');
  await pressButton('Reset');
  expect(runtime.summary.getState().statsByItemId.size).toBe(0);
});

test('deleting an account offline says why it failed, and works on a second try', async () => {
  const { connection } = await openSettings(ANN);
  connection.network = offlineNetwork;
  await pressButton('Delete account');
  await pressButton('Delete forever');
  expect(screen.getByText(/^Couldn't connect/)).toBeOnTheScreen();
  connection.network = onlineNetwork;
  await pressButton('Delete forever');
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Delete/)).not.toBeOnTheScreen();
});

test('the chosen appearance is stored', async () => {
  const { runtime } = await openSettings();
  await pressButton(/^Appearance/);
  await pressControl('radio', 'Dark');
  expect(runtime.settings.getState().appearance).toBe('dark');
});

test('the disclaimer says who wrote and checked the content', async () => {
  await openSettings();
  await pressButton('Disclaimer');
  expect(screen.getByText(/checked by an AI model. No attorney has reviewed/)).toBeOnTheScreen();
});
