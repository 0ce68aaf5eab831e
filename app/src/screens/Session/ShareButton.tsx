import { useTranslation } from 'react-i18next';
import { ShareIcon } from '../../assets/icons';
import { IconButton } from '../../components/IconButton';
import { selectServerUrl } from '../../shared/redux/account';
import { useAppSelector } from '../../shared/redux/hooks';
import { shareLink } from '../../shared/services/share';
import { toast } from '../../shared/services/toast';
import { entryLink } from '../../shared/utils/links';
import type { EntryProps } from './Summary';

export function ShareButton({ programme, session, talk }: EntryProps) {
  const { t } = useTranslation();
  const serverUrl = useAppSelector(selectServerUrl);
  const { id, title } = talk ?? session;
  const url = entryLink(serverUrl, programme.venue.congress.id, id);
  return (
    <IconButton
      icon={ShareIcon}
      label={t('session.share')}
      onPress={() =>
        shareLink(title, url).then(
          outcome => outcome === 'copied' && toast(t('common.linkCopied')),
          () => toast(t('errors.unknown')),
        )
      }
    />
  );
}
