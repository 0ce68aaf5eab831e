import { useEffect, useState } from 'react';
import library from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import worker from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import { WebView } from 'react-native-webview';
import { Loading } from '../../components/Loading';
import { files } from '../../shared/services/files';
import { pdfPage } from './pdfPage';
import type { DocumentProps } from './types';

export function PdfView({ fileId, label, setUnreadable }: DocumentProps) {
  const [source, setSource] = useState<{ html: string } | null>(null);
  useEffect(() => {
    files.base64(fileId).then(
      base64 => setSource({ html: pdfPage([library, worker], base64) }),
      () => setUnreadable(true),
    );
  }, [fileId, setUnreadable]);
  const fail = () => setUnreadable(true);
  return source ? (
    <WebView
      source={source}
      aria-label={label}
      onMessage={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  ) : (
    <Loading />
  );
}
