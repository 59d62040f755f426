export default {
  title: 'Review and confirm',
  confirm: 'Confirm and submit',
  grower_code: 'Grower code',
  final_hint: 'No edits are possible once you submit.',
  read_only_hint: 'A grower or logistics colleague submits this batch.',
  not_ready: 'Not ready to submit',
  changed: {
    title: 'This batch has just changed',
    message:
      'A sync changed its bins or details. Check them again before you confirm.',
    action: 'I have checked it',
    reminder: 'Check the change above first',
  },
  blocker: {
    no_bins: 'Add at least one bin',
    too_many_bins: 'Remove bins until there are at most {{limit}}',
    refused_bins: 'Replace or remove the bins marked Conflict',
    dispatch_number_required: 'Enter the Fruit Dispatch Number',
    dispatch_number_format:
      'Use {{minLength}}–{{maxLength}} letters, digits or hyphens',
    duplicate_dispatch_number: 'Batch {{number}} already has this number',
    haulier_required: 'Enter the haulier',
    vehicle_required: 'Enter the vehicle registration',
    text_length: 'Use {{minLength}}–{{maxLength}} characters',
  },
};
