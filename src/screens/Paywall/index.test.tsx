import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeBilling } from '../../../dev/testing/billingFixtures';
import { createContent } from '../../../dev/testing/contentFixtures';
import { advanceTime, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { disconnectedBilling } from '../../services/billing';

const content = createContent([
  { id: 'fees', termCount: 4 },
  { id: 'conflicts', termCount: 6, isPremium: true },
]);

async function openPaywall(billing) {
  const runtime = await renderApp({ content, services: { billing } });
  await pressButton(/^conflicts, /);
  return runtime;
}

async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener('active')));
  await advanceTime(100);
}

beforeEach(() => AppState.addEventListener.mockClear());

test('the benefits count the downloaded items', async () => {
  await openPaywall(await createFakeBilling());
  expect(screen.getByText('All 10 questions and terms')).toBeOnTheScreen();
});

test('a purchase goes on to the set that was tapped, and Back skips the Paywall', async () => {
  await openPaywall(await createFakeBilling());
  await pressButton('Buy for $19.99');
  expect(screen.getByText('Key rule of conflicts')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /^conflicts, 6 items, 0%/ })).toBeOnTheScreen();
});

test('a double tap on Buy starts one purchase', async () => {
  const billing = await createFakeBilling({ purchaseOutcome: 'failed' });
  const purchase = jest.spyOn(billing, 'purchase');
  await openPaywall(billing);
  fireEvent.press(screen.getByRole('button', { name: 'Buy for $19.99' }));
  await pressButton('Buy for $19.99');
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a cancelled purchase changes nothing on the screen', async () => {
  await openPaywall(await createFakeBilling({ purchaseOutcome: 'cancelled' }));
  const listTexts = () => screen.getAllByText(/./).map((text) => text.props.children);
  const expectedTexts = listTexts();
  await pressButton('Buy for $19.99');
  expect(listTexts()).toEqual(expectedTexts);
});

test('a failed purchase says so and can be tried again', async () => {
  await openPaywall(await createFakeBilling({ purchaseOutcome: 'failed' }));
  await pressButton('Buy for $19.99');
  expect(screen.getByText(/didn't go through/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Buy for $19.99' })).toBeEnabled();
});

test('a pending purchase that clears unlocks on return to the foreground', async () => {
  const billing = await createFakeBilling({ purchaseOutcome: 'pending' });
  await openPaywall(billing);
  await pressButton('Buy for $19.99');
  expect(screen.getByText(/purchase is pending/)).toBeOnTheScreen();
  await billing.updateState({ purchaseRecord: 'owned' });
  await returnToForeground();
  expect(screen.getByText('Key rule of conflicts')).toBeOnTheScreen();
});

test('Restore without a purchase says that there is none', async () => {
  await openPaywall(await createFakeBilling());
  await pressButton('Restore purchase');
  expect(screen.getByText(/No purchase to restore/)).toBeOnTheScreen();
});

test('Retry loads the price once the store is reachable', async () => {
  const billing = await createFakeBilling({ connection: 'unreachable' });
  await openPaywall(billing);
  expect(screen.getByText(/Couldn't reach the store/)).toBeOnTheScreen();
  await billing.updateState({ connection: 'connected' });
  await pressButton('Retry');
  expect(screen.getByText('$19.99')).toBeOnTheScreen();
});

test('without a store there is nothing to buy', async () => {
  await openPaywall(disconnectedBilling);
  expect(screen.getByText(/no store is connected/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});
