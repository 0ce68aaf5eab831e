import { useTranslation } from 'react-i18next';
import { WEB_APP_PATH } from '@congress/core/contract/paths';
import { selectServerUrl } from '../redux/account';
import { useAppSelector } from '../redux/hooks';
import { shareLink } from '../services/share';
import { toast } from '../services/toast';

export const entryLink = (serverUrl: string, id: string) =>
  `${serverUrl}${WEB_APP_PATH}session/${id}`;

export function useShareEntry() {
  const { t } = useTranslation();
  const serverUrl = useAppSelector(selectServerUrl);
  return (id: string, title: string) =>
    shareLink(title, entryLink(serverUrl, id)).then(
      outcome => outcome === 'copied' && toast(t('common.linkCopied')),
      () => toast(t('errors.unknown')),
    );
}
