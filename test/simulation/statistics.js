/** Creates the counters that show what a run exercised. */
export const createStatistics = () => {
  const counts = {};
  return {
    counts,
    increment: name => {
      counts[name] = (counts[name] ?? 0) + 1;
    },
  };
};
