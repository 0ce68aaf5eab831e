import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { Loading } from '../../components/Loading';
import { ZoomView } from '../../components/ZoomView';
import type { Size } from '../../shared/utils/zoom';
import type { DocumentProps } from './types';

export function PictureView({ uri, label, setUnreadable }: DocumentProps) {
  const [size, setSize] = useState<Size | null>(null);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize({ width, height }),
      () => setUnreadable(true),
    );
  }, [uri, setUnreadable]);
  return size ? <ZoomView uri={uri} label={label} size={size} /> : <Loading />;
}
