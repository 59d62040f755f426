export default {
  title: 'Sync details',
  next_attempt: 'Next attempt at {{time}}',
  state: {
    syncing: {
      title: 'Syncing…',
      message: 'You can carry on working.',
    },
    expired: {
      title: 'Password needed',
      message: 'Tap Sync now to sign in. Your work is safe.',
    },
    offline: {
      title: 'No connection',
      message: 'Your work is safe and sends when signal returns.',
    },
    ready: {
      title: 'Connected',
      message: 'Changes are sent automatically.',
    },
  },
  failure: {
    weak_signal: 'Weak signal. Your work is safe on this phone.',
    blocked:
      'The processor did not answer. On Wi-Fi, check whether the network needs a sign-in.',
    server:
      'The processor’s system is unavailable. Your work is safe on this phone.',
    storage: 'This phone could not store the update. Check its free space.',
  },
  result: {
    finished: 'Sync finished',
    failed: 'Could not sync. Your work is safe on this phone.',
    refused: 'Some changes were refused. See Sync details.',
  },
  download: {
    title: 'Downloading your farm',
    progress: '{{storedCount, number}} of {{totalCount, number}}',
  },
  empty: {
    title: 'Nothing is waiting',
    message: 'Everything done on this phone has reached the processor.',
  },
  waiting: 'Waiting to send',
  oldest_first: 'Oldest first',
  refused: 'Refused',
  retry: 'Retry',
  discard: {
    title: 'Discard this change?',
    message: 'It will not be sent, and the processor’s version stays.',
    creation_message:
      'This record exists only on this phone and will be removed.',
  },
  operation: {
    register_bin: 'Register bin {{bin}}',
    edit_bin: 'Update {{bin}}',
    add_bin: 'Add {{bin}} to batch {{number}}',
    remove_bin: 'Remove {{bin}} from batch {{number}}',
    delete_bin: 'Delete {{bin}}',
    create_batch: 'Save batch {{number}}',
    edit_batch: 'Update details of batch {{number}}',
    delete_batch: 'Delete batch {{number}}',
    submit_batch: 'Submit batch {{number}}',
    reopen_batch: 'Reopen batch {{number}}',
  },
  refusal: {
    duplicate_tag: 'Tag already registered elsewhere – contact support',
    bin_not_registered:
      'Another phone had already loaded or dispatched this bin.',
    bin_not_found: 'This bin has been deleted or is no longer on your farm.',
    batch_not_found: 'The processor does not have this batch.',
    batch_not_draft: 'The batch had already been submitted from another phone.',
    batch_not_empty:
      'Another phone has scanned bins into this draft, so it was kept.',
    batch_not_rejected: 'The batch has already been submitted again.',
    superseded:
      'This bin was scanned, removed or returned later, and the later change counts.',
    rejected_since: 'The processor rejected the batch after you did this.',
    duplicate_dispatch_number:
      'Another batch was submitted with the same Fruit Dispatch Number. Change it and submit again.',
    bins_unavailable:
      'Some bins were already dispatched, returned, deleted or registered twice. Check the list and submit again.',
    forbidden: 'Your account is no longer allowed to do this.',
    other_reason:
      'The processor’s system could not take this change. Retry, or contact support.',
  },
  scans: {
    title_one: '{{count, number}} scan was refused',
    title_other: '{{count, number}} scans were refused',
    discard: 'Discard all',
    retry: 'Retry all',
    discard_message:
      'Discarding them leaves each bin where the processor has it.',
  },
};
