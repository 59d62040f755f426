import { useEffect, useState } from 'react';
import { SEED_REFERENCE } from '../../seed/reference';

const DEFAULT_REJECT_REASON = 'Fruit was too warm on arrival.';

const listActionableBatches = fakeApi =>
  SEED_REFERENCE.farms.flatMap(farm => {
    const bins = fakeApi.listBins(farm.id);
    return fakeApi
      .listBatches(farm.id)
      .filter(({ status }) => status === 'submitted' || status === 'accepted')
      .map(batch => ({
        ...batch,
        farmName: farm.name,
        binCount: bins.filter(bin => bin.batchId === batch.id).length,
      }))
      .filter(batch => batch.binCount > 0)
      .reverse();
  });

const ProcessorSection = ({ fakeApi }) => {
  const [batches, setBatches] = useState(() => listActionableBatches(fakeApi));
  const [reason, setReason] = useState(DEFAULT_REJECT_REASON);

  useEffect(
    () => fakeApi.subscribe(() => setBatches(listActionableBatches(fakeApi))),
    [fakeApi],
  );

  return (
    <section aria-label="Processor">
      <div>
        <h2>Processor</h2>
        <small>
          Decide, then tap Sync now in the app’s menu. For the real back office,
          use <code>npm run dev</code>.
        </small>
      </div>
      <ul className="list">
        {batches.map(({ id, localNumber, status, farmName, binCount }) => (
          <li key={id} className="row">
            <span className="fill">
              <strong>Batch {localNumber}</strong> · {binCount}{' '}
              {binCount === 1 ? 'bin' : 'bins'}
              <small>{farmName}</small>
            </span>
            {status === 'accepted' ? (
              <button onClick={() => fakeApi.returnBins(id)}>
                Return bins
              </button>
            ) : (
              <>
                <button onClick={() => fakeApi.acceptBatch(id)}>Accept</button>
                <button
                  disabled={!reason.trim()}
                  onClick={() => fakeApi.rejectBatch(id, reason)}
                >
                  Reject
                </button>
              </>
            )}
          </li>
        ))}
        {batches.length === 0 && <li className="hint">No batch is waiting.</li>}
      </ul>
      <label className="row">
        <small>Reject reason</small>
        <input
          className="fill"
          value={reason}
          onChange={event => setReason(event.target.value)}
        />
      </label>
    </section>
  );
};

export default ProcessorSection;
