// Red means 144 or deletion, nothing else: errors are `caution`, a full waiting room `saturated`.
const levels = {
  emergency: '#b91c1c',
  urgent: '#c2410c',
  soon: '#fcd34d',
  calm: '#15803d',
  white: '#ffffff',
  night: '#0f172a',
};

const light = {
  ...levels,
  ground: '#f8fafc',
  card: '#ffffff',
  border: '#e2e8f0',
  outline: '#64748b',
  ink: '#0f172a',
  muted: '#475569',
  primary: '#075985',
  'on-primary': '#ffffff',
  'primary-soft': '#e0f2fe',
  danger: '#b91c1c',
  success: '#166534',
  'success-soft': '#dcfce7',
  warning: '#78350f',
  'warning-soft': '#fef3c7',
  caution: '#9a3412',
  'caution-soft': '#ffedd5',
  saturated: '#6b21a8',
  'saturated-soft': '#f3e8ff',
};

const dark: typeof light = {
  ...levels,
  ground: '#020617',
  card: '#0f172a',
  border: '#1e293b',
  outline: '#64748b',
  ink: '#f1f5f9',
  muted: '#94a3b8',
  primary: '#7dd3fc',
  'on-primary': '#082f49',
  'primary-soft': '#082f49',
  danger: '#fca5a5',
  success: '#4ade80',
  'success-soft': '#052e16',
  warning: '#fde68a',
  'warning-soft': '#422006',
  caution: '#fdba74',
  'caution-soft': '#431407',
  saturated: '#d8b4fe',
  'saturated-soft': '#3b0764',
};

export const PALETTES = { light, dark };

export type ColorToken = keyof typeof light;
