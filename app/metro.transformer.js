const upstream = require('@react-native/metro-babel-transformer');

/** pdf.js runs in a WebView, so the bundle holds its source as a string. */
const PDF_JS = /pdfjs-dist[\\/].*\.min\.mjs$/;

module.exports = {
  ...upstream,
  transform: file =>
    upstream.transform(
      PDF_JS.test(file.filename)
        ? { ...file, src: `export default ${JSON.stringify(file.src)};` }
        : file,
    ),
};
