export default {
  title: 'Bins',
  search: 'Search by tag ID or bin code',
  all_statuses: 'All',
  scan_to_find: 'Scan to find',
  empty: {
    title: 'No bins yet – register your first bin',
    message: 'Choose a bin type and scan its two tags. No signal needed.',
  },
  no_results: {
    title: 'No bins found',
    message:
      'Try the last digits of the code, such as 123, or part of a tag ID.',
  },
  location: {
    none: 'Not in a batch',
    unknown: 'Batch not downloaded yet',
    deleted: 'No longer on your farm',
  },
  detail: {
    title: 'Bin detail',
    status: 'Status',
    current_batch: 'Current batch',
    created_by: 'Created by',
    created_at: 'Created at',
  },
  edit: 'Edit bin',
  register_another: 'Register another',
  remove_from_batch: 'Remove from batch',
  delete: {
    title: 'Delete {{bin}}?',
    message:
      'It is removed from every phone on your farm, and its tags can be registered again.',
    confirm: 'Delete this bin',
    done: '{{bin}} deleted',
  },
  conflict: {
    refused: 'A change to this bin was refused',
    own_farm:
      'Tag {{letter}} belongs to {{code}} on your farm. If it is the same bin, use that record.',
    own_farm_dispatched:
      'Tag {{letter}} belongs to {{code}} on your farm, which is dispatched. It can be loaded once the processor returns it.',
    other_farm:
      'Give your processor the tag IDs below. They can move the bin to your farm.',
    use_instead: 'Use {{code}} instead',
  },
};
