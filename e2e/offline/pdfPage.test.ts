import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import PdfDocument from 'pdfkit';
import { chromium } from 'playwright-core';
import { PNG } from 'pngjs';
import {
  deliverRange,
  pdfPage,
  type PageMessage,
} from '../../app/src/screens/Viewer/pdfPage';
import { eventually } from '../../server/test/support/client';
import { findChromium } from '../support/browser';

const browser = await chromium.launch({ executablePath: findChromium() });
after(() => browser.close());

const { resolve } = createRequire(import.meta.url);
const sources = ['pdf', 'pdf.worker'].map(name =>
  readFileSync(resolve(`pdfjs-dist/legacy/build/${name}.min.mjs`), 'utf8'),
);

/** Chromium without a network stands in for the WebView, and this for the app around it. */
async function show(file: Buffer) {
  const page = await browser.newPage({
    offline: true,
    viewport: { width: 390, height: 700 },
  });
  const app = { page, bytesRead: 0, gaveUp: false };
  await page.exposeFunction('postToApp', async (json: string) => {
    const message: PageMessage = JSON.parse(json);
    if (message === 'unreadable') {
      app.gaveUp = true;
    } else {
      app.bytesRead += message[1] - message[0];
      await page
        .evaluate(deliverRange(file.toString('base64', ...message)))
        .catch(() => {});
    }
  });
  await page.evaluate('window.ReactNativeWebView = { postMessage: postToApp }');
  await page.setContent(pdfPage(sources, file.length, 'white'));
  return app;
}

/** Each page is a picture of noise, which is larger than one piece and can't be compressed. */
function photoAlbum(pages: number) {
  const pdf = new PdfDocument({ autoFirstPage: false });
  for (let page = 0; page < pages; page++) {
    const picture = Object.assign(new PNG({ width: 480, height: 480 }), {
      data: randomBytes(480 * 480 * 3),
    });
    const png = PNG.sync.write(picture, {
      colorType: 2,
      inputColorType: 2,
      inputHasAlpha: false,
      deflateLevel: 0,
      filterType: 0,
    });
    pdf.addPage().image(png, 0, 0, { width: 612 });
  }
  pdf.end();
  return buffer(pdf);
}

test("the phones' page reads and draws only the part of a PDF that is near the screen", async () => {
  const file = await photoAlbum(16);
  const app = await show(file);
  const { page } = app;
  const isDrawn = (sheet: string) =>
    page.evaluate<boolean>(`new Set(document.querySelector('div:${sheet}-of-type canvas')
      ?.getContext('2d').getImageData(0, 0, 200, 1).data).size > 20`);
  await eventually(() => isDrawn('first'), 'the first page', 60_000);
  assert.ok(app.bytesRead < file.length / 2, `${app.bytesRead} bytes`);
  await page.evaluate('scrollTo(0, document.body.scrollHeight)');
  await eventually(() => isDrawn('last'), 'the last page', 60_000);
  await eventually(async () => !(await isDrawn('first')));
  assert.ok(!app.gaveUp);
  await page.close();
});

test("the phones' page says when a file is no PDF", async () => {
  const app = await show(Buffer.from('%PDF-1.4 and no more'));
  await eventually(() => app.gaveUp);
});
