/** Metro hands these over as text; see metro.transformer.js. */
declare module 'pdfjs-dist/legacy/build/*.min.mjs' {
  const source: string;
  export default source;
}
