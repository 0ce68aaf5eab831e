import { createRequire } from 'node:module';

const packageFile = createRequire(import.meta.url).resolve;

/** For PDFs and drawings: pdfkit's own fonts lack letters such as β and Ł. */
export const FONTS = {
  regular: packageFile(
    '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
  ),
  bold: packageFile('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'),
};
