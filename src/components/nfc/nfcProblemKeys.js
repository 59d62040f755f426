/** The translation key of each `problem` that `useTagScanner` reports. */
export const NFC_PROBLEM_KEYS = {
  randomId: 'common:nfc_problem.random_id',
  tagLost: 'common:nfc_problem.tag_lost',
  notSaved: 'common:error.not_saved',
  cancelled: 'common:nfc_problem.cancelled',
  background: 'common:nfc_problem.background',
  disabled: 'common:nfc.off_message',
  unsupported: 'common:nfc.unsupported_title',
  timeout: 'common:nfc_problem.timeout',
  busy: 'common:nfc_problem.busy',
  failed: 'common:nfc_problem.failed',
};
