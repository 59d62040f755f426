/** The `icon`, `tone` and `labelKey` of each `Bin.status`. */
export const BIN_STATUS_APPEARANCE = {
  registered: {
    icon: 'pricetag',
    tone: 'success',
    labelKey: 'bin_status.registered',
  },
  inBatch: { icon: 'layers', tone: 'neutral', labelKey: 'bin_status.in_batch' },
  dispatched: {
    icon: 'arrow-forward-circle',
    tone: 'info',
    labelKey: 'bin_status.dispatched',
  },
};

/** The `icon` and `tone` of each `Batch.status`. */
export const BATCH_STATUS_APPEARANCE = {
  draft: { icon: 'create', tone: 'neutral' },
  submitted: { icon: 'paper-plane', tone: 'info' },
  accepted: { icon: 'checkmark-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'danger' },
};

/** The `icon` and `tone` of each `syncState` and sync badge status. */
export const SYNC_APPEARANCE = {
  synced: { icon: 'cloud-done', tone: 'success' },
  pending: { icon: 'cloud-upload', tone: 'warning' },
  conflict: { icon: 'warning', tone: 'danger' },
  error: { icon: 'alert-circle', tone: 'danger' },
};

/** The default icon of a banner or toast in each tone. */
export const TONE_ICONS = {
  danger: 'alert-circle',
  warning: 'warning',
  info: 'information-circle',
  success: 'checkmark-circle',
};
