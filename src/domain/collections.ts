export function groupBy<Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => string,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function indexById<Value extends { id: string }>(
  values: readonly Value[],
): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

/** Splits `values` into batches of `batchSize`; the last may be shorter. */
export function splitIntoBatches<Value>(values: readonly Value[], batchSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Splits `values` into `groupCount` groups whose sizes differ by at most 1, larger ones first. */
export function splitEvenly<Value>(values: readonly Value[], groupCount: number): Value[][] {
  const getStart = (index: number) => Math.ceil((index * values.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) =>
    values.slice(getStart(index), getStart(index + 1)),
  );
}

export function sumBy<Value>(
  values: readonly Value[],
  getAmount: (value: Value) => number,
): number {
  return values.reduce((total, value) => total + getAmount(value), 0);
}
