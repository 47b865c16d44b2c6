import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';

import { createTestServices, offlineAdapter } from '../dev/testing/testRuntime';
import { App } from './App';
import * as rootNavigator from './navigation/RootNavigator';
import { deviceStorage } from './services/storage/deviceStorage';

function launchApp() {
  const services = createTestServices();
  const reportError = jest.spyOn(services.crashReporter, 'reportError');
  render(<App services={services} />);
  return reportError;
}

beforeEach(() => {
  jest.useFakeTimers();
  axios.defaults.adapter = offlineAdapter;
});

test('a launch that cannot read the storage can be tried again', async () => {
  const getMany = jest.spyOn(deviceStorage, 'getMany').mockRejectedValue(new Error('I/O error'));
  launchApp();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  getMany.mockRestore();
  fireEvent.press(retryButton);
  expect(await screen.findByText('Continue as guest')).toBeOnTheScreen();
});

test('a remount reuses the loaded runtime', async () => {
  const services = createTestServices();
  render(<App services={services} />);
  await screen.findByText('Continue as guest');
  screen.unmount();
  const getMany = jest.spyOn(deviceStorage, 'getMany');
  render(<App services={services} />);
  await screen.findByText('Continue as guest');
  expect(getMany).not.toHaveBeenCalled();
});

test('a render error is shown and reported', async () => {
  const error = new Error('Injected render failure');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(rootNavigator, 'RootNavigator').mockImplementation(() => {
    throw error;
  });
  const reportError = launchApp();
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledWith(error);
});
