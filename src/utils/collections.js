/** Groups items into a Map of arrays, in order. Hermes has no `Map.groupBy`. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
};

/** Returns the distinct values of an array, in order. */
export const getUniqueValues = values => Array.from(new Set(values));

/** Adds up `getValue(item)` over the items. */
export const sumBy = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);
