export const lightColors = {
  accent: '#23A2A4',
  primary: '#008080',
  onPrimary: '#FFFFFF',
  link: '#007474',
  tint: '#E4F1EF',
  onTint: '#007474',
  page: '#F5F5F5',
  card: '#FFFFFF',
  line: '#E0E0E0',
  text: '#333333',
  secondary: '#666666',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  onDanger: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.1)',
  /** QR codes and documents stay black on white in both schemes. */
  paper: '#FFFFFF',
  ink: '#000000',
};
export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  link: '#23A2A4',
  tint: '#17393B',
  onTint: '#7FD6D7',
  page: '#1A1C22',
  card: '#232830',
  line: '#404B53',
  text: '#F2F4F5',
  secondary: '#AAB2B9',
  danger: '#FF5D5D',
  dangerTint: '#351F23',
  onDanger: '#1A1C22',
  scrim: 'rgba(0, 0, 0, 0.65)',
};
