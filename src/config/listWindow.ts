/** `FlatList` props: rows mount in small batches, so that no render blocks input for long. */
export const LIST_WINDOW = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 4,
  updateCellsBatchingPeriod: 16,
  windowSize: 7,
};
