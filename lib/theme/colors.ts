/** Every colour of the app. Tailwind classes use the same names: `bg-card`, `text-subtle`. */
export const colors = {
  background: '#09090B',
  card: '#0E0E11',
  track: '#202022',
  muted: '#2C2C30',
  border: '#3D3D42',
  foreground: '#FAFAFA',
  subtle: '#A1A1AA',
  accent: '#915AF6',
  /** Filled buttons: white on `accent` reaches only 4.2:1. */
  action: '#7C3AEE',
  lilac: '#CEB6FB',
  success: '#21C45D',
  amber: '#F59F0A',
  destructive: '#DC2828',
  /** Error text: `destructive` on the background reaches only 4.1:1. */
  danger: '#F87171',
} as const;
