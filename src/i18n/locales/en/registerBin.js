export default {
  progress: 'Step {{number}} of {{total}}',
  step: {
    type: 'Bin type',
    tags: 'Scan tags',
    notes: 'Notes',
  },
  no_types: {
    title: 'Bin types not yet downloaded – connect once',
    message:
      'If the list is still empty after a sync, ask your processor to add them.',
  },
  type: {
    heading: 'Choose a bin type',
    used_last: 'Used last time',
    on_farm: '{{total, number}} on your farm',
    hint: 'Bin types are set by your processor.',
    next_tags: 'Next: scan tags',
    next_notes: 'Next: check and save',
  },
  scan: {
    title: 'Now scan Tag {{letter}}',
    first_message: 'Hold the phone against the first tag until it vibrates.',
    second_message: 'Hold the phone against the second tag until it vibrates.',
    action: 'Scan Tag {{letter}}',
    rescan: 'Rescan {{letter}}',
    complete: 'Both tags are read',
    next: 'Next',
  },
  equal_tags: {
    title: 'Tags must differ',
    message: 'That was Tag A again. Scan the bin’s other tag before saving.',
  },
  duplicate: {
    title: 'This tag is already on a bin',
    message:
      'A tag can belong to only one bin, so this bin cannot be saved with it.',
    heading: 'The bin that has it',
    view_bin: 'View bin',
    scan_again: 'Scan a different tag',
    created_on: 'Created {{date}}',
  },
  notes: {
    heading: 'Check and save',
    change_type: 'Change',
    hint: 'Saves on this phone straight away. The bin code arrives at the next sync.',
  },
  not_added:
    'Registered, but not added: the batch is full or no longer a draft.',
};
