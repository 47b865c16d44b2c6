export function sumBy<Value>(
  values: readonly Value[],
  getAmount: (value: Value) => number,
): number {
  return values.reduce((total, value) => total + getAmount(value), 0);
}
