export default {
  title: 'Continuous scanning',
  paused: 'Paused – tap to scan',
  room_left: 'Room for {{total}} more',
  lorry_full: 'The lorry is full',
  last_added: 'Last bin added',
  add_by_code: 'Add by code',
  add_by_code_hint: 'Tap a bin to add it to this batch.',
  unsupported_message:
    'You can still load this lorry: add registered bins by their code.',
  ready: {
    title: 'Ready for the next bin',
    message: 'Hold the phone against either tag',
  },
  outcome: {
    added: '{{bin}} added',
    repeated: '{{bin}} is already in this batch',
    dispatched: 'Not added: {{bin}} is dispatched',
    batch_full: 'Not added: this batch is full',
    in_other_draft: 'Not added: {{bin}} is in batch {{number}}',
    unknown_tag: 'Not added: unknown tag',
  },
  advice: {
    dispatched: 'If it has come back empty, scan it again after the next sync.',
    batch_full:
      'A batch holds at most {{limit}} bins. Start a new one for the rest.',
    rejected: 'Its batch was rejected. Reopen that batch to free its bins.',
  },
  unknown: {
    title: 'Unknown tag',
    message: '{{tagId}} is not on any bin that this phone knows.',
    register: 'Register this bin',
  },
  move: {
    title: 'In batch {{number}}',
    message: '{{bin}} is already in another draft. Move it to this batch?',
    will_have_one: 'Will have {{count, number}} bin',
    will_have_other: 'Will have {{count, number}} bins',
    confirm: 'Move to batch {{number}}',
    confirm_all: 'Move all I scan from batch {{number}}',
    cancel: 'Leave in batch {{number}}',
  },
};
