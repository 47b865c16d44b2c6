import { fireEvent, screen } from '@testing-library/react-native';

import { createContent } from '../../../dev/testing/contentFixtures';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createScriptedAdapter } from '../../../dev/testing/scriptedAdapter';
import { REPORT_RETRY_MS } from '../../hooks/useSupportLifecycle';

let postedReports;
let response;

beforeEach(async () => {
  postedReports = [];
  response = { status: 202 };
  const { http } = await renderApp({ content: createContent([{ id: 'fees', mcqCount: 1 }]) });
  http.defaults.adapter = createScriptedAdapter(({ url, data }) => {
    if (url !== '/reports') return undefined;
    postedReports.push(JSON.parse(data));
    return response;
  });
  await pressButton(/^fees, /);
  await pressButton('Multiple choice');
  await pressButton('Report a problem');
});

async function fillForm() {
  await pressControl('radio', 'The answer is wrong');
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'See Rule 33.');
}

test('the screen shows the question and nothing of its answer', () => {
  expect(screen.getByText('fees mcq 1')).toBeOnTheScreen();
  expect(screen.queryByText(/Right|Explanation|Rule 1/)).toBeNull();
});

test('a double tap on Send posts one report', async () => {
  await fillForm();
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await pressButton('Send');
  expect(screen.getByText('Sent. Thank you!')).toBeOnTheScreen();
  expect(postedReports).toMatchObject([
    { itemId: 'fees-mcq-1', reason: 'wrong_answer', message: 'See Rule 33.' },
  ]);
});

test('a report without a reason is not sent', async () => {
  await pressButton('Send');
  expect(screen.getByText('Choose the closest reason.')).toBeOnTheScreen();
  expect(postedReports).toEqual([]);
});

test('a rate-limited report is sent again later with the same id', async () => {
  response = { status: 429, headers: { 'retry-after': '30' } };
  await fillForm();
  await pressButton('Send');
  expect(screen.getByText(/sent automatically a little later/)).toBeOnTheScreen();
  response = { status: 202 };
  await advanceTime(3 * REPORT_RETRY_MS);
  expect(postedReports).toEqual([postedReports[0], postedReports[0]]);
});

test('a rejected report keeps its text', async () => {
  response = { status: 400, data: { errorCode: 'invalid_request' } };
  await fillForm();
  await pressButton('Send');
  expect(screen.getByText(/couldn't accept/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('See Rule 33.')).toBeOnTheScreen();
});

test('closing with typed text asks first', async () => {
  await fillForm();
  await pressButton('Close');
  await pressButton('Keep writing');
  expect(screen.getByDisplayValue('See Rule 33.')).toBeOnTheScreen();
  await pressButton('Close');
  await pressButton('Discard');
  expect(screen.getByTestId('question-prompt')).toBeOnTheScreen();
});
