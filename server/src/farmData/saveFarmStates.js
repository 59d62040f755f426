import { saveBatches } from './batchRepository.js';
import { saveBins, saveBinTags } from './binRepository.js';
import { saveResults } from './resultRepository.js';
import { saveDecisions, saveSubmissions } from './submissionRepository.js';

/** Writes what the rules changed, with a bounded number of statements. */
export async function saveFarmStates(client, states) {
  const getChanges = kind => states.flatMap(state => [...state.changes[kind]]);

  await saveBatches(client, getChanges('batches'));
  await saveBins(client, getChanges('bins'));
  await saveBinTags(client, getChanges('retaggedBins'));
  await saveSubmissions(client, getChanges('submissions'));
  await saveDecisions(client, getChanges('decisions'));
  await saveResults(client, getChanges('operations'));
}
