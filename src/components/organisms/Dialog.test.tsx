import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressTab, renderApp } from '../../../dev/testing/renderApp';
import { TAP_GUARD_MS } from '../atoms/TapGuard';

test("the second half of a double tap does not reach a dialog's action", async () => {
  await renderApp();
  await pressTab('Settings');
  fireEvent.press(screen.getByRole('button', { name: 'Reset progress' }));
  fireEvent.press(screen.getByRole('button', { name: 'Reset' }));
  await advanceTime(TAP_GUARD_MS);
  expect(screen.getByText('Reset your progress?')).toBeOnTheScreen();
});
