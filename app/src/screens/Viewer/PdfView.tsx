import { useEffect, useMemo, useRef, useState } from 'react';
import library from 'pdfjs-dist/legacy/build/pdf.min.mjs';
import worker from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { Loading } from '../../components/Loading';
import { files } from '../../shared/services/files';
import { useColors } from '../../styles/theme';
import { deliverRange, pdfPage, type PageMessage } from './pdfPage';
import type { DocumentProps } from './types';

export function PdfView({ fileId, label, setUnreadable }: DocumentProps) {
  const view = useRef<WebView>(null);
  const { page: backgroundColor } = useColors();
  const [size, setSize] = useState<number | null>(null);
  useEffect(() => {
    files.size(fileId).then(
      found => (found ? setSize(found) : setUnreadable(true)),
      () => setUnreadable(true),
    );
  }, [fileId, setUnreadable]);
  const source = useMemo(
    () => size && { html: pdfPage([library, worker], size, backgroundColor) },
    [size, backgroundColor],
  );
  const fail = () => setUnreadable(true);

  function answer({ nativeEvent }: WebViewMessageEvent) {
    const message = JSON.parse(nativeEvent.data) as PageMessage;
    if (message === 'unreadable') {
      return fail();
    }
    files
      .base64(fileId, message)
      .then(piece => view.current?.injectJavaScript(deliverRange(piece)), fail);
  }

  return source ? (
    <WebView
      ref={view}
      source={source}
      style={{ backgroundColor }}
      aria-label={label}
      onMessage={answer}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  ) : (
    <Loading />
  );
}
