import type { TextStyle } from 'react-native';

export const fonts: Record<'regular' | 'medium' | 'bold', TextStyle> = {
  regular: { fontFamily: 'Roboto-Regular' },
  medium: { fontFamily: 'Roboto-Medium' },
  bold: { fontFamily: 'Roboto-Bold' },
};

/** A phone scales text by itself. */
export const textScale: number = 1;
