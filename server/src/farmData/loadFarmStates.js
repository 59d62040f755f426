import { createFarmState } from '../sync/rules/index.js';
import { findBatches } from './batchRepository.js';
import { findBins, reserveBinNumbers } from './binRepository.js';
import { listBinTypes } from './binTypeRepository.js';
import { findResults } from './resultRepository.js';
import { findRegisteredTagIds } from './tagRepository.js';

function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

async function loadFarmRecords(client, scope) {
  const { batchIds = [], newBinIds = [] } = scope;
  const binList = await findBins(client, scope);
  const batchList = await findBatches(client, {
    ...scope,
    batchIds: [
      ...new Set([...batchIds, ...binList.flatMap(bin => bin.batchId ?? [])]),
    ],
  });
  const bins = indexById(binList);
  const newBinCount = newBinIds.filter(binId => !bins.has(binId)).length;
  const binNumbers = await reserveBinNumbers(client, newBinCount);
  return {
    bins,
    batches: indexById(batchList),
    results: await findResults(client, scope),
    allocateBinNumber: () => binNumbers.shift(),
  };
}

/** Loads one farm state for each scope. The farms must already be locked. */
export async function loadFarmStates(client, scopes, changedAtByFarmId) {
  const binTypes = indexById(await listBinTypes(client));
  const tagIds = scopes.flatMap(scope => scope.tagIds ?? []);
  const registeredTagIds = await findRegisteredTagIds(client, tagIds);
  const states = [];
  for (const scope of scopes) {
    states.push(
      createFarmState({
        farmId: scope.farmId,
        changedAt: changedAtByFarmId.get(scope.farmId),
        binTypes,
        registeredTagIds,
        ...(await loadFarmRecords(client, scope)),
      }),
    );
  }
  return states;
}
