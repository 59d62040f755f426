/** Explains, in the grower's words, why the server refused an operation. */
export const getRefusalMessage = (t, { action, refusal: { reason } }) => {
  const isBatchSuperseded =
    reason === 'superseded' && ['submitBatch', 'reopenBatch'].includes(action);
  return t([
    `sync:refusal.${isBatchSuperseded ? 'rejected_since' : reason}`,
    'sync:refusal.other_reason',
  ]);
};
