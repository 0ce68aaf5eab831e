const fontFamily = 'Roboto, system-ui, sans-serif';

export const fonts = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  bold: { fontFamily, fontWeight: '700' },
};

/** Follows the browser's text size. */
export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
