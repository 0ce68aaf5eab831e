import { Refused } from '../../../network/errors';
import { api } from '../../../shared/redux/appStore';
import { files } from '../../../shared/services/files';
import type { Download } from '../../../shared/services/files/types';
import { shareFile } from '../../../shared/services/share';

type Params = { congressId: string };

/** Hands a download to the share sheet, byte for byte, and keeps no copy. */
async function save(name: string, mime: string, request: Download) {
  const status = await files.download(name, request);
  if (status !== 200) {
    throw new Refused(
      status === 404 ? 'no_sessions' : 'unknown',
      status,
      `The download answered ${status}.`,
    );
  }
  const base64 = await files.base64(name);
  await files.remove(name);
  await shareFile({ name, mime, base64 });
}

export const saveExport = async (params: Params) =>
  save(
    'programme.csv',
    'text/csv',
    await api.downloadRequest('exportProgramme', { params }),
  );

export const saveQrCodes = async (
  params: Params,
  query: { day?: string; roomId?: string },
) =>
  save(
    'qr-codes.pdf',
    'application/pdf',
    await api.downloadRequest('getQrCodes', { params, query }),
  );
