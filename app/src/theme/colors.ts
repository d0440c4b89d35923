const fills = {
  action: '#5E60CE',
  accentFill: '#7D3CFF',
  successFill: '#047857',
  warningFill: '#B45309',
  dangerFill: '#BE123C',
  neutralFill: '#6B7280',
  /** Text and icons on `brand`, `action` and every fill. */
  onFill: '#FFFFFF',
  /** Behind the camera's picture, and the frame drawn over it. */
  viewfinder: '#211F2B',
  viewfinderFrame: '#4ADE9B',
  backdrop: 'rgba(10, 6, 22, 0.55)',
  shadow: 'rgba(17, 24, 39, 0.08)',
};

export const lightColors = {
  ...fills,
  brand: '#340E5C',
  /** A chosen chip or a floating button: the brand colour, where that stands out from the page. */
  brandFill: '#340E5C',
  brandText: '#340E5C',
  accent: '#7D3CFF',
  actionText: '#5254C0',
  page: '#F5F6FB',
  surface: '#FFFFFF',
  text: '#111827',
  muted: '#666666',
  border: '#D0D4DC',
  divider: '#E7E9F0',
  bubble: '#F2F3FF',
  activeRow: '#F0E6FF',
  success: '#047857',
  warning: '#B45309',
  danger: '#BE123C',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...fills,
  brand: '#2A0B4A',
  brandFill: '#6D28D9',
  brandText: '#B794FF',
  accent: '#B794FF',
  actionText: '#A9ABFF',
  page: '#111019',
  surface: '#1D1B29',
  text: '#F3F4F6',
  muted: '#A7A9B8',
  border: '#3A3850',
  divider: '#2E2C40',
  bubble: '#2A2850',
  activeRow: '#33205A',
  success: '#4ADE9B',
  warning: '#FBBF5C',
  danger: '#FF8FA3',
};

export const statusColors = {
  draft: '#6B7280',
  placed: '#B45309',
  acknowledged: '#5E60CE',
  checked: '#0F766E',
  assigned: '#0369A1',
  accepted: '#6D28D9',
  in_transit: '#4361EE',
  delivered: '#047857',
  cancelled: '#BE123C',
};

/** The same in both modes, since a signature is printed on the delivery note. */
export const signatureColors = {paper: '#FFFFFF', ink: '#111827'};
