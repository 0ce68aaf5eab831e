import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import type {
  Announcement,
  AnnouncementChanges,
  AnnouncementFields,
} from '@congress/core/contract/announcements';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Failure } from '../../components/Failure';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { confirm } from '../../components/confirm';
import { api } from '../../shared/redux/appStore';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { announcementsUpdated } from '../../shared/redux/social/announcements';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import { toast } from '../../shared/services/toast';
import { preview } from '../../shared/utils/preview';
import { AnnouncementForm } from './AnnouncementForm';
import { AnnouncementMarks } from './AnnouncementMarks';
import { useAnnouncements } from './useAnnouncements';

function Published({
  announcement: { id, congressId, title, body, pinned, publishedAt },
  onChanged,
}: {
  announcement: Announcement;
  onChanged(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRewording, setRewording] = useState(false);
  const params = { congressId, announcementId: id };
  async function change(changes: AnnouncementChanges) {
    const changed = await api.call('updateAnnouncement', {
      params,
      body: changes,
    });
    dispatch(announcementsUpdated({ congressId, announcements: [changed] }));
    setRewording(false);
    onChanged();
  }
  const pin = useMutation({ mutationFn: change });
  const remove = useMutation({
    async mutationFn() {
      const question = {
        title: t('info.deleteQuestion'),
        message: title,
        confirmLabel: t('common.delete'),
        destructive: true,
      };
      if (await confirm(question)) {
        await api.call('deleteAnnouncement', { params });
        dispatch(announcementsUpdated({ congressId, removedIds: [id] }));
        onChanged();
      }
    },
  });
  return (
    <Card testID="published">
      <AnnouncementMarks publishedAt={publishedAt} />
      {isRewording ? (
        <AnnouncementForm
          rewording={{ title, body, onCancel: () => setRewording(false) }}
          save={change}
        />
      ) : (
        <>
          <AppText weight="bold">{title}</AppText>
          <AppText color="secondary" numberOfLines={2}>
            {preview(body)}
          </AppText>
          <SwitchRow
            label={t('info.pinned')}
            value={pinned}
            disabled={pin.isPending}
            onChange={value => pin.mutate({ pinned: value })}
          />
          <Failure error={pin.error ?? remove.error} />
          <ButtonRow>
            <Button
              kind="danger"
              label={t('common.delete')}
              disabled={remove.isPending}
              onPress={() => remove.mutate()}
            />
            <Button
              kind="secondary"
              label={t('info.edit')}
              onPress={() => setRewording(true)}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}

export default function AnnouncementsEditorScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const congressId = useAppSelector(selectOpenCongressId);
  const { announcements, footer, refetchEarlier } = useAnnouncements();
  async function publish(body: AnnouncementFields) {
    const posted = await api.call('postAnnouncement', {
      params: { congressId },
      body,
    });
    dispatch(announcementsUpdated({ congressId, announcements: [posted] }));
    toast(t('info.published'));
  }
  return (
    <Screen scroll title={t('info.editor')}>
      <Card testID="new-announcement">
        <Heading>{t('info.new')}</Heading>
        <AnnouncementForm save={publish} />
      </Card>
      {announcements.map(each => (
        <Published
          key={each.id}
          announcement={each}
          onChanged={refetchEarlier}
        />
      ))}
      {footer}
    </Screen>
  );
}
