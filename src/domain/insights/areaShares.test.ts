import { createContent } from '../../../dev/testing/contentFixtures';
import { createExamFormat, EXAM_FORMAT_ID } from '../../../dev/testing/examBank';
import { buildCatalog } from '../catalog';
import { computeAreaShares } from './areaShares';

const SETS = [
  { id: 'fees', areaId: 'ethics', mcqCount: 10 },
  { id: 'negligence', areaId: 'torts', mcqCount: 30 },
];

function getShares(format, formatId = EXAM_FORMAT_ID) {
  const catalog = buildCatalog(createContent(SETS, { examFormats: [format] }));
  return Object.fromEntries(computeAreaShares(catalog, formatId));
}

test('a section counts by its number of questions', () => {
  const format = createExamFormat({ ethics: 1 }, 20);
  format.sections.push(...createExamFormat({ ethics: 5, torts: 5 }, 80).sections);
  expect(getShares(format)).toEqual({ ethics: 0.6, torts: 0.4 });
});

test('an area without published sets is left out', () => {
  expect(getShares(createExamFormat({ ethics: 1, probate: 9 }))).toEqual({ ethics: 1 });
});

test.each([null, 'removed'])('with format %s, areas count by their items', (formatId) => {
  expect(getShares(createExamFormat({ ethics: 1 }), formatId)).toEqual({
    ethics: 0.25,
    torts: 0.75,
  });
});
