import { useState } from 'react';
import { useLocalBins } from './useLocalBins';
import { useObservable } from './useObservable';

const MAX_ROW_COUNT = 300;
const STATUS_LABELS = {
  registered: 'Registered',
  inBatch: 'In batch',
  dispatched: 'Dispatched',
};

const createBinRow = ({ id, code, status, tagA, tagB }) => ({
  id,
  title: code ?? tagA,
  description: STATUS_LABELS[status],
  tagIdsByLabel: { 'Tag A': tagA, 'Tag B': tagB },
});

const createTagRow = tagId => ({
  id: tagId,
  title: tagId,
  description: 'Presented before, on no bin',
  tagIdsByLabel: { Present: tagId },
});

const matchesFilter = ({ title, description, tagIdsByLabel }, filter) =>
  [title, description, ...Object.values(tagIdsByLabel)].some(text =>
    text.toUpperCase().includes(filter.trim().toUpperCase()),
  );

const KnownTagSection = ({ standIns, isScanning, onPresent }) => {
  const bins = useLocalBins(standIns.databaseDriver);
  const presentedTagIds = useObservable(standIns.presentedTagIds);
  const [filter, setFilter] = useState('');

  const registeredBin = bins.find(bin => bin.status === 'registered');
  const binTagIds = new Set(bins.flatMap(bin => [bin.tagA, bin.tagB]));
  const rows = [
    ...presentedTagIds.filter(tagId => !binTagIds.has(tagId)).map(createTagRow),
    ...bins.map(createBinRow),
  ]
    .filter(row => matchesFilter(row, filter))
    .slice(0, MAX_ROW_COUNT);

  return (
    <section aria-label="Known tags">
      <h2>Known tags</h2>
      <button
        className="primary scan"
        disabled={!isScanning || !registeredBin}
        onClick={() => onPresent(registeredBin.tagA)}
      >
        Present the next registered bin
      </button>
      <input
        type="search"
        aria-label="Filter known tags"
        placeholder="Filter by code, tag or status"
        value={filter}
        onChange={event => setFilter(event.target.value)}
      />
      <ul className="list scroll">
        {rows.map(({ id, title, description, tagIdsByLabel }) => (
          <li key={id} className="row">
            <span className="fill">
              <code>{title}</code>
              <small>{description}</small>
            </span>
            {Object.entries(tagIdsByLabel).map(([label, tagId]) => (
              <button
                key={label}
                title={tagId}
                disabled={!isScanning}
                onClick={() => onPresent(tagId)}
              >
                {label}
              </button>
            ))}
          </li>
        ))}
        {rows.length === 0 && (
          <li className="hint">
            {filter
              ? 'No tag matches.'
              : 'The signed-in farm’s bins and the tags you present appear here.'}
          </li>
        )}
      </ul>
    </section>
  );
};

export default KnownTagSection;
