import type { Area, Content, Item, StudySet } from '../../src/domain/types';

const UPDATED_AT = '2027-01-01T00:00:00Z';

export interface SetSpec extends Partial<StudySet> {
  id: string;
  termCount?: number;
  tfCount?: number;
  mcqCount?: number;
}

function createRange<Value>(count: number, createValue: (number: number) => Value): Value[] {
  return Array.from({ length: count }, (_, index) => createValue(index + 1));
}

/**
 * Items are numbered from 1: `<set id>-term-1` is "<set id> term 1", defined as "<set id>
 * definition 1". Every statement is true, and every question's answer is "Right".
 */
export function createItems({
  id: setId,
  termCount = 0,
  tfCount = 0,
  mcqCount = 0,
}: SetSpec): Item[] {
  const createItem = (kind: Item['kind'], number: number, answer: string): Item => ({
    id: `${setId}-${kind}-${number}`,
    setId,
    kind,
    prompt: `${setId} ${kind} ${number}`,
    answer,
    options: kind === 'mcq' ? [answer, 'Wrong 1', 'Wrong 2', 'Wrong 3'] : [],
    explanation: `Explanation of ${kind} ${number}`,
    authority: `Rule ${number}`,
  });
  return [
    ...createRange(termCount, (number) =>
      createItem('term', number, `${setId} definition ${number}`),
    ),
    ...createRange(tfCount, (number) => createItem('tf', number, 'true')),
    ...createRange(mcqCount, (number) => createItem('mcq', number, 'Right')),
  ];
}

function createSet({ termCount, tfCount, mcqCount, ...spec }: SetSpec, order: number): StudySet {
  return {
    areaId: 'ethics',
    title: spec.id,
    order,
    isPremium: false,
    keyRules: [`Key rule of ${spec.id}`],
    version: 1,
    updatedAt: UPDATED_AT,
    ...spec,
  };
}

/** A complete `GET /content` response. A set's title and an area's name default to their ids. */
export function createContent(specs: SetSpec[], overrides: Partial<Content> = {}): Content {
  const sets = specs.map(createSet);
  const areas = [...new Set(sets.map((set) => set.areaId))].map((id, order): Area => ({
    id,
    name: id,
    shortName: id,
    group: 'core',
    order,
  }));
  return {
    areas,
    sets,
    items: specs.flatMap(createItems),
    deletedSetIds: [],
    examFormats: [],
    essayPrompts: [],
    isComplete: true,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}
