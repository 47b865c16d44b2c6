import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressTab } from '../../../dev/testing/renderApp';
import { renderWithStandIn } from '../../../dev/testing/renderWithStandIn';
import { offlineNetwork, onlineNetwork } from '../../../dev/testing/standInAdapter';
import { ANN } from '../../../dev/testing/TestDevice';

async function openSignIn() {
  const app = await renderWithStandIn({ hasOnboarded: false });
  await pressButton('Sign in');
  return app;
}

async function submitEmail(text = ANN) {
  fireEvent.changeText(screen.getByLabelText('Email'), text);
  await pressButton('Send code');
}

async function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
  await advanceTime(500);
}

test('a pasted code signs in from Onboarding and opens Study', async () => {
  const { api, runtime } = await openSignIn();
  await submitEmail('Ann@Example.com ');
  await enterCode(api.auth.getCode(ANN).replace(/^\d{3}/, '$& '));
  expect(runtime.session.getState().account.email).toBe(ANN);
  expect(screen.getByRole('heading', { name: 'Study' })).toBeOnTheScreen();
});

test('signing in from Settings returns to Settings', async () => {
  const { api } = await renderWithStandIn();
  await pressTab('Settings');
  await pressButton(/^Sign in/);
  await submitEmail();
  await enterCode(api.auth.getCode(ANN));
  expect(screen.getByText('All progress is backed up')).toBeOnTheScreen();
});

test('a malformed address is explained beside the field', async () => {
  await openSignIn();
  await submitEmail('ann@example');
  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test.each([
  [null, /^Couldn't connect/],
  [{ status: 429, headers: { 'retry-after': '540' } }, /wait 9 minutes/],
  [{ status: 503, body: { errorCode: 'mail_unavailable' } }, /couldn't send the email/],
  [{ status: 200, body: '<html></html>' }, /^Something went wrong/],
])('response %j to the code request keeps the address and says why', async (response, message) => {
  const { connection } = await openSignIn();
  connection.network = () => response;
  await submitEmail();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(ANN);
});

test('a wrong code is cleared for the next try', async () => {
  const { api } = await openSignIn();
  await submitEmail();
  await enterCode(api.auth.getCode(ANN) === '000000' ? '111111' : '000000');
  expect(screen.getByText(/^That code isn't right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a code entered offline is kept and can be sent again', async () => {
  const { api, connection, runtime } = await openSignIn();
  await submitEmail();
  connection.network = offlineNetwork;
  await enterCode(api.auth.getCode(ANN));
  expect(screen.getByText(/^Couldn't connect/)).toBeOnTheScreen();
  connection.network = onlineNetwork;
  await pressButton('Sign in');
  expect(runtime.session.getState().account.email).toBe(ANN);
});

test('an expired code is replaced after the countdown', async () => {
  const { api, runtime } = await openSignIn();
  await submitEmail();
  expect(screen.getByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();
  await advanceTime(600_000);
  await enterCode(api.auth.getCode(ANN));
  expect(screen.getByText(/^That code no longer works/)).toBeOnTheScreen();
  await pressButton('Send a new code');
  await enterCode(api.auth.getCode(ANN));
  expect(runtime.session.getState().account.email).toBe(ANN);
});
