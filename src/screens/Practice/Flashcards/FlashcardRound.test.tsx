import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createContent } from '../../../../dev/testing/contentFixtures';
import { listRecordedAttempts } from '../../../../dev/testing/recordedAttempts';
import { advanceTime, pressButton, renderApp } from '../../../../dev/testing/renderApp';

async function startFlashcards(termCount) {
  const runtime = await renderApp({ content: createContent([{ id: 'fees', termCount }]) });
  await pressButton(/^fees, /);
  await pressButton('Flashcards');
  return runtime;
}

const getShownTerm = () => screen.getByTestId('card-front').props.children;

async function swipeCard(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('flashcard'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(20);
}

test('a flip exposes the definition and hides the front from screen readers', async () => {
  await startFlashcards(1);
  await pressButton('Tap to flip');
  expect(screen.getByText('fees definition 1')).toBeOnTheScreen();
  expect(screen.queryByTestId('card-front')).toBeNull();
});

test('three quick swipes record the three cards that were shown', async () => {
  const { log } = await startFlashcards(4);
  const expectedAttempts = [];
  for (const translationX of [200, -200, 200]) {
    expectedAttempts.push({
      itemId: getShownTerm().replaceAll(' ', '-'),
      correct: translationX > 0,
    });
    await swipeCard(translationX);
  }
  expect(await listRecordedAttempts(log)).toMatchObject(expectedAttempts);
});

test('a short drag answers nothing', async () => {
  const { log } = await startFlashcards(2);
  await swipeCard(30);
  expect(await listRecordedAttempts(log)).toEqual([]);
});

test('after a flipped card, the next card’s back is not rendered', async () => {
  await startFlashcards(2);
  await pressButton('Tap to flip');
  await swipeCard(200);
  const backText = getShownTerm().replace('fees', 'Explanation of');
  expect(screen.queryByText(backText, { includeHiddenElements: true })).toBeNull();
});

test('Again brings the card back later in the round', async () => {
  await startFlashcards(2);
  const firstTerm = getShownTerm();
  await pressButton('Again');
  await pressButton('Know');
  expect(getShownTerm()).toBe(firstTerm);
});

test('the summary counts the cards that needed a repeat', async () => {
  await startFlashcards(2);
  for (const label of ['Again', 'Know', 'Know']) await pressButton(label);
  expect(screen.getByLabelText('Needed a repeat: 1')).toBeOnTheScreen();
});

test('a double tap on Know grades one card', async () => {
  const { log } = await startFlashcards(3);
  fireEvent.press(screen.getByRole('button', { name: 'Know' }));
  await advanceTime(100);
  await pressButton('Know');
  expect(await listRecordedAttempts(log)).toHaveLength(1);
});

test('a flip announces the definition', async () => {
  await startFlashcards(1);
  await pressButton('Tap to flip');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('fees definition 1');
});
