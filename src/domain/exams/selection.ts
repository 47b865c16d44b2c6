import { type Catalog, getItemAreaId } from '../catalog';
import { groupBy, splitIntoBatches } from '../collections';
import { getStats, type StatsByItemId } from '../itemStats';
import { buildMultipleChoiceQuestion } from '../questions';
import { type Random, shuffle } from '../random';
import type { ExamQuestion, Item } from '../types';

export interface BuildContext {
  catalog: Catalog;
  statsByItemId: StatsByItemId;
  hasPremium: boolean;
  random: Random;
}

export interface AreaWeight {
  areaId: string;
  weight: number;
}

interface AreaQuota {
  weight: number;
  items: Item[];
  count: number;
}

/** Apportions `total` by the Sainte-Laguë method. An exhausted area yields to the others. */
function allocateQuotas(quotas: AreaQuota[], total: number): void {
  const getPriority = ({ weight, count }: AreaQuota) => weight / (2 * count + 1);
  for (let allocatedCount = 0; allocatedCount < total; allocatedCount += 1) {
    const [next] = quotas
      .filter(({ weight, count, items }) => weight > 0 && count < items.length)
      .sort((left, right) => getPriority(right) - getPriority(left));
    if (!next) return;
    next.count += 1;
  }
}

/** Picks questions before terms; within each, unseen items, then those seen longest ago. */
function pickItems({ items, count }: AreaQuota, { statsByItemId, random }: BuildContext): Item[] {
  if (count === 0) return [];
  const candidates = items.map((item) => ({
    item,
    kindRank: Number(item.kind === 'term'),
    seenAt: getStats(statsByItemId, item.id).lastAnsweredAt,
    tiebreak: random(),
  }));
  // No sort holds more than 2 × `count` candidates, so the cost is linear in `items.length`.
  let best: typeof candidates = [];
  for (const batch of splitIntoBatches(candidates, count)) {
    best = [...best, ...batch]
      .sort(
        (left, right) =>
          left.kindRank - right.kindRank ||
          left.seenAt - right.seenAt ||
          left.tiebreak - right.tiebreak,
      )
      .slice(0, count);
  }
  return best.map(({ item }) => item);
}

/** Draws up to `count` distinct `candidates` in proportion to `areaWeights`, in random order. */
export function drawItems(
  candidates: readonly Item[],
  areaWeights: readonly AreaWeight[],
  count: number,
  context: BuildContext,
): Item[] {
  const itemsByAreaId = groupBy(candidates, (item) => getItemAreaId(context.catalog, item));
  const weightsByAreaId = new Map(areaWeights.map(({ areaId, weight }) => [areaId, weight]));
  const quotas = [...weightsByAreaId].map(([areaId, weight]) => ({
    weight,
    items: itemsByAreaId.get(areaId) ?? [],
    count: 0,
  }));
  allocateQuotas(quotas, count);
  return shuffle(
    quotas.flatMap((quota) => pickItems(quota, context)),
    context.random,
  );
}

export function copyQuestion(
  item: Item,
  sectionIndex: number,
  { catalog, statsByItemId, random }: BuildContext,
): ExamQuestion {
  const { id: itemId, kind, prompt, answer, explanation, authority, exhibit } = item;
  return {
    itemId,
    areaId: getItemAreaId(catalog, item),
    kind,
    prompt,
    options: buildMultipleChoiceQuestion(catalog, item, random).options,
    answer,
    explanation,
    authority,
    exhibit,
    isNew: getStats(statsByItemId, itemId).seen === 0,
    sectionIndex,
  };
}
