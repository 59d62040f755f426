export default {
  count: {
    registered_one: 'Registered\nbin',
    registered_other: 'Registered\nbins',
    draft_one: 'Draft\nbatch',
    draft_other: 'Draft\nbatches',
    submitted_one: 'Submitted\nbatch',
    submitted_other: 'Submitted\nbatches',
    accepted_one: 'Accepted\nbatch',
    accepted_other: 'Accepted\nbatches',
  },
  chart: {
    title: 'Bins dispatched',
    period: 'Last 7 days',
  },
  continue_loading: 'Continue loading',
  no_draft: {
    title: 'No lorry is being loaded',
    message: 'Start a new batch when the next one arrives.',
  },
  banner: {
    rejected: {
      title: 'Batch {{number}} was rejected',
      message: 'Read the reason and reopen it.',
    },
    queued: {
      title: 'Batch {{number}} has not been sent yet',
    },
    refused: {
      title: 'Batch {{number}}: submission refused',
      message:
        'The processor does not have what you confirmed. See what to fix.',
    },
  },
  menu: {
    open: 'Menu',
    sync_details: 'See what is waiting to send',
    all_sent: 'Everything has been sent',
  },
};
