export default {
  title: 'Batches',
  batch: 'Batch',
  batch_count_one: '{{count, number}} batch',
  batch_count_other: '{{count, number}} batches',
  segment: {
    draft: 'Draft',
    submitted: 'Submitted',
    decided: 'Accepted/Rejected',
  },
  empty: {
    draft: {
      title: 'No draft batches',
      message: 'Start a new batch for each lorry that you load.',
    },
    submitted: {
      title: 'No submitted batches',
      message: 'A batch waits here until the processor accepts or rejects it.',
    },
    decided: {
      title: 'Nothing accepted or rejected yet',
      message: 'The processor’s decisions appear here after a sync.',
    },
  },
  queued: {
    title: 'Waiting for signal',
    message:
      'The processor does not have it yet. Keep Cassis open where there is signal.',
  },
  received: {
    title: 'Reached the processor',
    message: 'Intake will accept or reject it when the lorry arrives.',
  },
  rejection_reason: 'Reason for rejection',
  reopen: 'Reopen as draft',
  omitted: {
    title_one: '{{count, number}} scanned bin was left off',
    title_other: '{{count, number}} scanned bins were left off',
    message:
      'These are not on the confirmed list. Tell the processor about any that are on the lorry.',
  },
  view_contents_one: 'View {{count, number}} bin and notes',
  view_contents_other: 'View {{count, number}} bins and notes',
  timeline: 'Timeline',
  event: {
    created: {
      title: 'Draft',
      message: 'Started by {{name}}',
    },
    submitted: {
      title: 'Submitted',
      message: 'Confirmed by {{name}}',
    },
    received: {
      title: 'Synced',
      message: 'Received by the processor',
    },
    accepted: {
      title: 'Accepted',
      message: 'Checked at intake by {{name}}',
    },
    rejected: {
      title: 'Rejected',
      message: 'Checked at intake by {{name}}',
    },
    reopened: {
      title: 'Reopened',
      message: 'Reopened by {{name}}',
    },
    bins_returned: {
      title: 'Bins returned',
      message: 'Released by {{name}}',
    },
  },
  docket: {
    title: 'Dispatch docket',
    total: 'Total',
    share: 'Share docket',
    failed: 'The docket could not be shared. Try again.',
  },
  queued_expired: {
    title: 'Waiting for your password',
    message:
      'The processor does not have it yet. Use Sync now to sign in again.',
  },
};
