import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '@congress/core/programme/model';
import { FileIcon, ImageIcon } from '../assets/icons';
import { selectStoredFiles } from '../shared/redux/alerts/files';
import { useAppSelector } from '../shared/redux/hooks';
import { selectOffline } from '../shared/redux/sync';
import { useFormat } from '../shared/utils/useFormat';
import { ListRow } from './ListRow';

export function AttachmentList({ attachments }: { attachments: Attachment[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const stored = useAppSelector(selectStoredFiles);
  const offline = useAppSelector(selectOffline);
  return attachments.map(attachment => (
    <ListRow
      key={attachment.id}
      testID="attachment"
      icon={attachment.mime.startsWith('image/') ? ImageIcon : FileIcon}
      label={attachment.name}
      detail={[
        t(`files.kinds.${attachment.kind}`),
        format.size(attachment.sizeBytes),
        attachment.fileId in stored
          ? t('files.saved')
          : offline && t('files.whenOnline'),
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('Viewer', { attachment })}
    />
  ));
}
