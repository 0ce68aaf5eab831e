/** Only the pages near the screen hold pixels, so a long document fits in memory. */
const DRAW = `
try {
  const data = Uint8Array.from(atob(document.getElementById('pdf').textContent), letter => letter.charCodeAt(0));
  const pdf = await pdfjsLib.getDocument({ data, isEvalSupported: false }).promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: 2400 / Math.max(width, height) });
    const sheet = document.body.appendChild(document.createElement('div'));
    sheet.style.cssText = 'margin-bottom: 8px; aspect-ratio: ' + width / height;
    new IntersectionObserver(changes => {
      sheet.replaceChildren();
      if (changes.at(-1).isIntersecting) {
        const canvas = sheet.appendChild(document.createElement('canvas'));
        Object.assign(canvas, { width: viewport.width, height: viewport.height });
        canvas.style.cssText = 'display: block; width: 100%';
        page.render({ canvas, viewport });
      }
    }, { rootMargin: '50%' }).observe(sheet);
  }
} catch {
  ReactNativeWebView.postMessage('unreadable');
}`;

/** A page that needs no network: Android's WebView can't show a PDF by itself. */
export const pdfPage = (pdfJsSources: string[], base64: string) =>
  [
    '<!doctype html><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, maximum-scale=8">',
    '<body style="margin: 0">',
    `<script id="pdf" type="text/plain">${base64}</script>`,
    ...[...pdfJsSources, DRAW].map(
      source => `<script type="module">${source}</script>`,
    ),
  ].join('');
