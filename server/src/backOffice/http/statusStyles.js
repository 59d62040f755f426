/** The word, icon and colour of each status that a page shows. */
export const STATUS_STYLES = {
  submitted: { label: 'Submitted', icon: 'paperPlane', tone: 'info' },
  accepted: { label: 'Accepted', icon: 'checkmarkCircle', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'closeCircle', tone: 'danger' },
  refused: { label: 'Refused', icon: 'warning', tone: 'warning' },
  registered: { label: 'Registered', icon: 'pricetag', tone: 'success' },
  unregistered: { label: 'Not registered', icon: 'warning', tone: 'danger' },
  inBatch: { label: 'In batch', icon: 'layers', tone: 'warning' },
  dispatched: { label: 'Dispatched', icon: 'paperPlane', tone: 'info' },
  retired: { label: 'Retired', icon: 'archive', tone: 'neutral' },
  open: { label: 'Open', icon: 'warning', tone: 'danger' },
  closed: { label: 'Closed', icon: 'checkmarkCircle', tone: 'neutral' },
  active: { label: 'Active', icon: 'checkmarkCircle', tone: 'success' },
  inactive: { label: 'Deactivated', icon: 'ban', tone: 'neutral' },
  farmInactive: { label: 'Farm deactivated', icon: 'ban', tone: 'warning' },
  match: { label: 'Match', icon: 'checkmarkCircle', tone: 'success' },
};
