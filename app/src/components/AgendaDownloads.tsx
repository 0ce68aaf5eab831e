import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadIcon } from '../assets/icons';
import {
  downloadAgendaFiles,
  selectMissingAgendaFiles,
} from '../shared/redux/alerts/agendaFiles';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { NoSpace } from '../shared/services/files/types';
import { toast } from '../shared/services/toast';
import { describeError } from '../shared/utils/describeError';
import { useFormat } from '../shared/utils/useFormat';
import { Button } from './Button';

export function AgendaDownloads() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const missing = useAppSelector(selectMissingAgendaFiles);
  const [busy, setBusy] = useState(false);
  if (missing.length === 0) {
    return null;
  }
  const size = format.size(
    missing.reduce((sum, file) => sum + file.sizeBytes, 0),
  );
  async function download() {
    setBusy(true);
    try {
      await dispatch(downloadAgendaFiles());
      toast(t('files.allSaved'));
    } catch (error) {
      toast(
        error instanceof NoSpace ? t('files.noSpace') : describeError(t, error),
      );
    }
    setBusy(false);
  }
  return (
    <Button
      kind="secondary"
      testID="download-files"
      icon={DownloadIcon}
      busy={busy}
      label={
        busy
          ? t('files.downloading', { size })
          : t('files.download', { count: missing.length, size })
      }
      onPress={download}
    />
  );
}
