export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screenGutter: 16,
  cardPadding: 16,
  cardGap: 12,
  buttonGap: 10,
};

export const radii = {
  plate: 6,
  tile: 14,
  iconButton: 14,
  input: 14,
  row: 16,
  button: 18,
  card: 20,
  dialog: 24,
  header: 28,
  sheet: 28,
  pill: 999,
};

export const sizes = {
  touchTarget: 48,
  iconButton: 48,
  input: 54,
  primaryAction: 58,
  segment: 48,
  filterChip: 48,
  statusChip: 28,
  iconTile: 44,
  dialogBadge: 72,
  progressBar: 10,
};

export const shadows = {
  card: '0 3px 12px rgba(43,77,33,0.08)',
  header: '0 6px 14px rgba(43,77,33,0.16)',
  footer: '0 -4px 16px rgba(43,77,33,0.08)',
  dialog: '0 12px 32px rgba(0,0,0,0.28)',
};
