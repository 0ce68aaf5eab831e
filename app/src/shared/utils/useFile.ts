import { useCallback, useEffect, useState } from 'react';
import { Unreachable } from '../../network/errors';
import { fileUri, type FileSource } from '../redux/alerts/files';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectOffline } from '../redux/sync';
import { NoSpace } from '../services/files/types';

interface FileState {
  status: 'loading' | 'ready' | 'offline' | 'noSpace' | 'failed';
  uri: string | null;
}
const LOADING: FileState = { status: 'loading', uri: null };

function statusAfter(error: unknown) {
  if (error instanceof NoSpace) {
    return 'noSpace';
  }
  return error instanceof Unreachable ? 'offline' : 'failed';
}

/** A server file as a local URI, fetched once and kept. It is tried again on reconnect. */
export function useFile(source: FileSource | null) {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
  const [result, setResult] = useState<FileState & { id: string }>();
  const [tries, setTries] = useState(0);
  const { id, path } = source ?? {};
  useEffect(() => {
    if (!id || !path) {
      return;
    }
    let wanted = true;
    const show = (state: FileState) => wanted && setResult({ ...state, id });
    dispatch(fileUri({ id, path })).then(
      uri => show({ status: 'ready', uri }),
      error =>
        show({
          status: statusAfter(error),
          uri: null,
        }),
    );
    return () => {
      wanted = false;
    };
  }, [dispatch, id, path, offline, tries]);
  const retry = useCallback(() => {
    setResult(undefined);
    setTries(count => count + 1);
  }, []);
  const { status, uri } = result && result.id === id ? result : LOADING;
  return { status, uri, retry };
}
