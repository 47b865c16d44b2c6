import { buildCatalog, type Catalog } from '../../src/domain/catalog';
import type { ExamFormat } from '../../src/domain/types';
import { createContent } from './contentFixtures';

export const EXAM_FORMAT_ID = 'exam';

/** The set counts of the published bank, and the weights of its knowledge exam. */
const AREAS = [
  { areaId: 'communications', setCount: 8, weight: 0 },
  { areaId: 'judgment', setCount: 6, weight: 0 },
  { areaId: 'ethics', setCount: 10, weight: 15 },
  { areaId: 'legal-research', setCount: 8, weight: 0 },
  { areaId: 'legal-system', setCount: 7, weight: 12 },
  { areaId: 'administrative-law', setCount: 4, weight: 3 },
  { areaId: 'bankruptcy', setCount: 5, weight: 5 },
  { areaId: 'business-organizations', setCount: 6, weight: 10 },
  { areaId: 'contracts', setCount: 9, weight: 15 },
  { areaId: 'family-law', setCount: 4, weight: 0 },
  { areaId: 'criminal-law', setCount: 6, weight: 5 },
  { areaId: 'litigation', setCount: 10, weight: 15 },
  { areaId: 'probate', setCount: 5, weight: 5 },
  { areaId: 'real-estate', setCount: 6, weight: 10 },
  { areaId: 'torts', setCount: 6, weight: 10 },
];

/** A format with one multiple-choice section. */
export function createExamFormat(
  weightsByAreaId: Record<string, number>,
  mcqCount = 120,
): ExamFormat {
  const areaWeights = Object.entries(weightsByAreaId).map(([areaId, weight]) => ({
    areaId,
    weight,
  }));
  const counts = { mcqCount, tfCount: 0, matchingCount: 0, essayCount: 0 };
  return {
    id: EXAM_FORMAT_ID,
    name: 'Full exam',
    description: 'One multiple-choice section',
    order: 1,
    sections: [{ name: 'Multiple choice', timeLimitMin: 180, ...counts, areaWeights }],
  };
}

/** A synthetic catalog of 3,100 items times `scale`, shaped like the published bank. */
export function createExamBank(scale = 1): Catalog {
  const sets = AREAS.flatMap(({ areaId, setCount }) =>
    Array.from({ length: setCount * scale }, (_, index) => ({
      id: `${areaId}-${index}`,
      areaId,
      termCount: 10,
      tfCount: 5,
      mcqCount: 16,
    })),
  );
  const format = createExamFormat(
    Object.fromEntries(AREAS.map((area) => [area.areaId, area.weight])),
  );
  return buildCatalog(createContent(sets, { examFormats: [format] }));
}
