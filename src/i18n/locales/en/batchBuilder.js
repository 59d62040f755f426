export default {
  saved: 'Draft · saved on this phone',
  dispatch_details: 'Dispatch details',
  review: 'Review',
  just_added: 'Just added',
  remove: 'Remove',
  remove_bin: 'Remove {{bin}}',
  removed: '{{bin}} removed',
  haulier_hint: 'Type or pick a recent one',
  recent_hauliers: 'Recent hauliers',
  notes_placeholder: 'Anything intake should know',
  empty: {
    title: 'No bins on this lorry yet',
    message:
      'Tap Scan bin once, then hold the phone against each bin as it is loaded.',
  },
  delete: {
    action: 'Delete draft',
    title: 'Delete batch {{number}}?',
    message:
      'Its dispatch details are removed, and its bins go back to Registered.',
    done: 'Batch {{number}} deleted',
  },
  refused: {
    title: 'Submission refused',
    missing_bins: 'Confirmed, but no longer in this batch:',
  },
  duplicates: {
    title_one: '{{count, number}} bin was registered twice',
    title_other: '{{count, number}} bins were registered twice',
    message:
      'Your farm already has these tags. Swap the existing records into this batch, even from another draft.',
    action: 'Use the existing bins',
  },
  closed: {
    title: 'This batch has been submitted',
    message:
      'No more bins can be added to it. Use another batch for the next lorry.',
    go_home: 'Go to Home',
  },
};
