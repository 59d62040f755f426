const EXPLANATIONS = {
  duplicate_dispatch_number: {
    cause: 'Another open batch of this farm has the same dispatch number.',
    remedy:
      'Ask the farm to give this batch its own dispatch number and submit it again.',
  },
  bins_unavailable: {
    cause: 'Some of its bins were not available.',
    remedy:
      'Follow the advice for each of those bins, then ask the farm to review the batch and submit it again.',
  },
  batch_not_draft: {
    cause: 'Someone else on the farm had already submitted this batch.',
    remedy:
      'Check the lorry against the manifest that did arrive. If they differ, reject that batch so the farm can correct it.',
  },
  superseded: {
    cause: 'It was confirmed before the batch was rejected.',
    remedy:
      'Ask the farm to read the reason for the rejection, reopen the batch and submit it again.',
  },
  batch_not_found: {
    cause: 'The batch itself never reached the server.',
    remedy:
      'Ask the farm to open Sync details, retry the batch and submit it again.',
  },
  forbidden: {
    cause: 'The sender’s role does not allow submitting.',
    remedy:
      'Change the role under Accounts, or ask a grower or logistics person to submit the batch.',
  },
  invalid_payload: {
    cause: 'Some of its details were missing or not valid.',
    remedy:
      'Ask the farm to update the app, review the batch and submit it again.',
  },
};

/** Returns the `{cause, remedy}` shown to staff for a refused submit's `reason`. */
export function explainRefusal(reason) {
  return EXPLANATIONS[reason] ?? EXPLANATIONS.invalid_payload;
}
