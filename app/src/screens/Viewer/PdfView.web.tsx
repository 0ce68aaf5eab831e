import { useEffect, useState } from 'react';
import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import type { DocumentProps } from './types';
import { PagedView, type DrawnPage } from './PagedView';

const LONG_SIDE_PIXELS = 2400;

GlobalWorkerOptions.workerSrc = workerUrl;

async function draw(pdf: PDFDocumentProxy, number: number): Promise<DrawnPage> {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: LONG_SIDE_PIXELS / Math.max(width, height),
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  await page.render({ canvas, viewport }).promise;
  return { uri: canvas.toDataURL(), width, height };
}

export function PdfView({ uri, setUnreadable }: DocumentProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const [number, setNumber] = useState(1);
  const [page, setPage] = useState<DrawnPage | null>(null);
  useEffect(() => {
    const task = getDocument({
      url: uri,
      isEvalSupported: false,
      useWasm: false,
    });
    task.promise.then(setPdf, () => task.destroyed || setUnreadable(true));
    return () => void task.destroy();
  }, [uri, setUnreadable]);
  useEffect(() => {
    let wanted = true;
    if (pdf) {
      draw(pdf, number).then(
        drawn => wanted && setPage(drawn),
        () => wanted && setUnreadable(true),
      );
    }
    return () => {
      wanted = false;
    };
  }, [pdf, number, setUnreadable]);
  return (
    <PagedView
      page={page}
      number={number}
      total={pdf?.numPages ?? 0}
      onTurn={setNumber}
    />
  );
}
