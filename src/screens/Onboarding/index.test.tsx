import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';

test('the first launch shows the disclaimer', async () => {
  await renderApp({ hasOnboarded: false });
  expect(screen.getByText(/No testing body is linked to it or endorses it/)).toBeOnTheScreen();
});

test('continuing as a guest leads to Study', async () => {
  await renderApp({ hasOnboarded: false });
  await pressButton('Continue as guest');
  expect(screen.getByTestId('tab-Study')).toBeSelected();
});

test('a chosen exam date is saved', async () => {
  const { settings } = await renderApp({ hasOnboarded: false });
  await pressButton('Add your exam date');
  await pressButton('Next month');
  await pressControl('radio', / 15, /);
  expect(settings.getState().profile.examDate).toMatch(/^\d{4}-\d{2}-15$/);
});
