import { useEffect, useState } from 'react';

const TABLE_QUERY = "SELECT 1 FROM sqlite_schema WHERE name = 'bins'";
const BINS_QUERY = `
  SELECT id, code, status, tag_a AS tagA, tag_b AS tagB
  FROM bins
  WHERE NOT deleted
  ORDER BY status DESC, created_at DESC`;

/** Returns the bins in the app's database: registered first, then newest first. */
export const useLocalBins = ({ queryCommittedRows, subscribeToCommits }) => {
  const [bins, setBins] = useState([]);

  useEffect(() => {
    const loadBins = () => {
      const isMigrated = queryCommittedRows(TABLE_QUERY).length > 0;
      setBins(isMigrated ? queryCommittedRows(BINS_QUERY) : []);
    };
    loadBins();
    return subscribeToCommits(loadBins);
  }, [queryCommittedRows, subscribeToCommits]);

  return bins;
};
