import { createItems } from '../../dev/testing/contentFixtures';
import { createSeededRandom } from '../../dev/testing/seededRandom';
import { createBoard, isBoardComplete, pairTiles } from './matching';

const [first, second] = createItems({ id: 'fees', termCount: 2 });

test('a wrong pair counts an error against its term', () => {
  const board = pairTiles(createBoard([first, second], createSeededRandom(1)), first, second);
  expect(board).toMatchObject({ errorCount: 1, missedTerms: [first], matchedTerms: [] });
});

test('two terms with the same definition can be paired either way', () => {
  const twin = { ...second, answer: first.answer };
  const board = createBoard([first, twin], createSeededRandom(1));
  expect(isBoardComplete(pairTiles(pairTiles(board, first, twin), twin, first))).toBe(true);
});
