import { saveBatches } from './batchRepository.js';
import { saveBins } from './binRepository.js';
import { saveResults } from './resultRepository.js';
import {
  saveDecisions,
  saveOmittedBins,
  saveSubmissions,
} from './submissionRepository.js';
import { deleteTags, insertTags } from './tagRepository.js';

/** Writes what the rules changed, with a bounded number of statements. */
export async function saveFarmStates(client, states) {
  const getChanges = kind =>
    states.flatMap(state => [...state.changes[kind].values()]);

  await saveBatches(client, getChanges('batches'));
  await saveBins(client, getChanges('bins'));
  await deleteTags(client, getChanges('releasedTags'));
  await insertTags(client, getChanges('claimedTags'));
  await saveSubmissions(client, getChanges('submissions'));
  await saveOmittedBins(client, getChanges('batches'));
  await saveDecisions(client, getChanges('decisions'));
  await saveResults(client, getChanges('operations'));
}
