import type { ByteRange } from '../../shared/services/files/types';

/** What the page posts to the app: the bytes that it needs next, or that it gives up. */
export type PageMessage = ByteRange | 'unreadable';

/** The script that answers a range. */
export const deliverRange = (base64: string) => `receive('${base64}');`;

/** The file crosses to the page in small pieces, one at a time, and only where it is read. */
const READ = `
const PIECE = 512 * 1024;
const tell = message => ReactNativeWebView.postMessage(JSON.stringify(message));
const giveUp = () => tell('unreadable');

async function read(start, end) {
  const bytes = new Uint8Array(end - start);
  for (let at = start; at < end; at += PIECE) {
    const piece = atob(await new Promise(resolve => {
      window.receive = resolve;
      tell([at, Math.min(end, at + PIECE)]);
    }));
    for (let index = 0; index < piece.length; index++) {
      bytes[at - start + index] = piece.charCodeAt(index);
    }
  }
  return bytes;
}

function open() {
  const range = new pdfjsLib.PDFDataRangeTransport(FILE_SIZE, null);
  let queue = Promise.resolve();
  range.requestDataRange = (start, end) => {
    queue = queue.then(async () => range.onDataRange(start, await read(start, end))).catch(giveUp);
  };
  return pdfjsLib.getDocument({
    range, disableAutoFetch: true, disableStream: true, isEvalSupported: false, useWasm: false,
  }).promise;
}`;

/** Only the pages near the screen hold pixels, so a long document fits in memory. */
const DRAW = `
const LONG_SIDE = 2000;

function addSheet(pdf, number, guessedRatio) {
  const sheet = document.body.appendChild(document.createElement('div'));
  sheet.style.cssText = 'margin-bottom: 8px; background: white; aspect-ratio: ' + guessedRatio;
  let drawing = Promise.resolve();
  let isNear = false;
  async function update() {
    const drawn = sheet.firstChild;
    if (isNear === Boolean(drawn)) {
      return;
    }
    const page = await pdf.getPage(number);
    if (drawn) {
      // iOS frees a canvas only once it has no size.
      drawn.width = drawn.height = 0;
      drawn.remove();
      page.cleanup();
      return;
    }
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: LONG_SIDE / Math.max(width, height) });
    const canvas = sheet.appendChild(document.createElement('canvas'));
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    canvas.style.cssText = 'display: block; width: 100%';
    sheet.style.aspectRatio = width / height;
    await page.render({ canvas, viewport }).promise;
  }
  new IntersectionObserver(changes => {
    isNear = changes[changes.length - 1].isIntersecting;
    drawing = drawing.then(update).catch(giveUp);
  }, { rootMargin: '50%' }).observe(sheet);
}

try {
  const pdf = await open();
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  for (let number = 1; number <= pdf.numPages; number++) {
    addSheet(pdf, number, width / height);
  }
} catch {
  giveUp();
}`;

/** A page that needs no network and no access to files: Android's WebView can't show a PDF by itself. */
export const pdfPage = (
  pdfJsSources: string[],
  fileSize: number,
  background: string,
) =>
  [
    '<!doctype html><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, maximum-scale=8">',
    `<body style="margin: 0; background: ${background}">`,
    ...[...pdfJsSources, `const FILE_SIZE = ${fileSize};${READ}${DRAW}`].map(
      source => `<script type="module">${source}</script>`,
    ),
  ].join('');
