import { z } from 'zod';
import { apiSchemas } from '../../apiContract.js';
import { changeFarmData } from '../../farmData/changeFarmData.js';
import { replaceTag } from '../../sync/rules/index.js';
import { insertAuditEntry } from '../audit/auditRepository.js';
import {
  createConflictError,
  createFieldError,
  requireFound,
} from '../http/errors.js';
import { parseForm } from '../http/validation.js';
import { normalizeCode } from '../public/scripts/codeText.js';
import { parseBinCode, toPrefixPattern } from '../queries/searchText.js';
import {
  findBinsByTagIds,
  listBinRecords,
  listBinsByCode,
  listBinsByTag,
} from './binRepository.js';

const replacementSchema = z
  .object({
    // The tag's ID, not its position, so that a stale page cannot replace a newer tag.
    oldTagId: z.string('Choose the tag to replace.'),
    newTagId: z
      .string('Enter the new tag ID.')
      .overwrite(normalizeCode)
      .regex(
        new RegExp(apiSchemas.TagId.pattern),
        'The new tag ID needs 4 to 10 pairs of digits or letters A–F.',
      ),
  })
  .refine(form => form.newTagId !== form.oldTagId, {
    path: ['newTagId'],
    error: 'The new tag ID is the same as the old one.',
  });

/** Reads a page of bins in use. `query.q` is a bin code or the start of a tag ID. */
export async function getBinPage(pool, query) {
  const { q, farmId } = query;
  const code = parseBinCode(q);
  const tagPattern = toPrefixPattern(normalizeCode(q));
  if (farmId || !q) {
    return listBinsByCode(pool, { farmId, code, tagPattern }, query);
  }
  const page = await listBinsByTag(pool, tagPattern, query);
  // The bin with that code leads the first page.
  const codeRecords = page.previousCursor
    ? []
    : await listBinRecords(pool, code);
  const rows = [
    ...codeRecords.filter(bin => bin.status !== 'retired'),
    ...page.rows.filter(bin => bin.code !== code),
  ];
  return { ...page, rows };
}

/** Returns the current record of the bin with a code, or throws a 404 PageError. */
export async function getBin(pool, code) {
  const records = await listBinRecords(pool, parseBinCode(code));
  return requireFound(records.at(-1));
}

/** Replaces one of a bin's tags and frees the old tag ID. */
export async function replaceBinTag(context, code, form) {
  const bin = await getBin(context.pool, code);
  const { oldTagId, newTagId } = parseForm(replacementSchema, form);
  const scope = { farmId: bin.farmId, binIds: [bin.id], tagIds: [newTagId] };

  return changeFarmData(context.pool, [scope], async ([state], client) => {
    const lockedBin = state.bins.get(bin.id);
    const position = ['tagA', 'tagB'].find(
      name => lockedBin[name] === oldTagId,
    );
    const result = replaceTag(state, {
      binId: bin.id,
      position,
      tagId: newTagId,
    });
    if (result.reason === 'duplicate_tag') {
      const [otherBin] = await findBinsByTagIds(client, [newTagId]);
      throw createFieldError({
        newTagId: `The new tag ID is already on ${otherBin?.code ?? 'another bin'}.`,
      });
    }
    if (result.status !== 'ok') {
      throw createConflictError(
        'This bin has changed since you opened the page. Check it and try again.',
      );
    }
    const path = `/office/bins/${bin.code}`;
    await insertAuditEntry(client, context, {
      action: 'Replaced a tag of bin',
      subject: bin.code,
      detail: `${oldTagId} → ${newTagId}`,
      path,
    });
    return { path, notice: `Replaced tag ${oldTagId} with ${newTagId}.` };
  });
}
