import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningIcon } from '../../assets/icons';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StoredFile } from '../../components/StoredFile';
import type { ScreenProps } from '../../routes/names';
import { PdfView } from './PdfView';
import { PictureView } from './PictureView';

export default function ViewerScreen({ route }: ScreenProps<'Viewer'>) {
  const { t } = useTranslation();
  const { name, mime, fileId } = route.params.attachment;
  const [unreadable, setUnreadable] = useState(false);
  const Document = mime === 'application/pdf' ? PdfView : PictureView;
  return (
    <Screen title={name}>
      {unreadable ? (
        <EmptyState
          icon={WarningIcon}
          title={t('viewer.unreadable')}
          action={{
            label: t('common.retry'),
            onPress: () => setUnreadable(false),
          }}
        />
      ) : (
        <StoredFile fileId={fileId}>
          {uri => (
            <Document
              fileId={fileId}
              uri={uri}
              label={name}
              setUnreadable={setUnreadable}
            />
          )}
        </StoredFile>
      )}
    </Screen>
  );
}
