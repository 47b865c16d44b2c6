import { createContent } from '../../dev/testing/contentFixtures';
import { createSeededRandom } from '../../dev/testing/seededRandom';
import { buildCatalog } from './catalog';
import { buildMultipleChoiceQuestion, buildTrueFalseQuestion } from './questions';

/** Terms 1 and 2 share a definition, as do terms 3 and 4. */
function createCatalogWithSharedDefinitions() {
  const content = createContent([{ id: 'fees', termCount: 6, mcqCount: 1 }]);
  content.items[1].answer = content.items[0].answer;
  content.items[3].answer = content.items[2].answer;
  return buildCatalog(content);
}

const catalog = createCatalogWithSharedDefinitions();
const term = catalog.itemsById.get('fees-term-1');

function buildQuestions(buildQuestion, item) {
  const random = createSeededRandom(1);
  return Array.from({ length: 200 }, () => buildQuestion(catalog, item, random));
}

test('generated options never repeat a text', () => {
  const optionCounts = buildQuestions(buildMultipleChoiceQuestion, term).map(
    ({ options }) => new Set(options).size,
  );
  expect(new Set(optionCounts)).toEqual(new Set([4]));
});

test('the answer appears in every position', () => {
  const questions = buildQuestions(
    buildMultipleChoiceQuestion,
    catalog.itemsById.get('fees-mcq-1'),
  );
  const indexes = questions.map(({ options, answer }) => options.indexOf(answer));
  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
});

test('a proposed definition is true exactly when it is the term’s own text', () => {
  const verdicts = buildQuestions(buildTrueFalseQuestion, term).map(
    ({ proposedDefinition, answer }) => `${proposedDefinition === term.answer} ${answer}`,
  );
  expect(new Set(verdicts)).toEqual(new Set(['true true', 'false false']));
});
