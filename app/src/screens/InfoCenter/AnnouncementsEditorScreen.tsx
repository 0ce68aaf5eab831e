import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  announcementFields,
  type Announcement,
  type AnnouncementFields,
} from '@congress/core/contract/announcements';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Failure } from '../../components/Failure';
import { FormText } from '../../components/FormText';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { confirm } from '../../components/confirm';
import { api } from '../../shared/redux/appStore';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import {
  selectAnnouncements,
  announcementsUpdated,
} from '../../shared/redux/social/announcements';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import { useDiscardGuard } from '../../shared/utils/useDiscardGuard';

function NewAnnouncement({ congressId }: { congressId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, reset, setValue, watch, formState } = useForm({
    resolver: zodResolver(announcementFields),
    defaultValues: { title: '', body: '', pinned: false, push: false },
  });
  useDiscardGuard(formState.isDirty);
  const post = useMutation({
    mutationFn: (body: AnnouncementFields) =>
      api.call('postAnnouncement', { params: { congressId }, body }),
    onSuccess(posted) {
      dispatch(announcementsUpdated({ congressId, announcements: [posted] }));
      reset();
    },
  });
  return (
    <>
      <AppText role="heading" size={18} weight="bold">
        {t('info.new')}
      </AppText>
      <FormText control={control} name="title" label={t('info.title')} />
      <FormText
        control={control}
        name="body"
        label={t('info.body')}
        multiline
      />
      {(['pinned', 'push'] as const).map(name => (
        <SwitchRow
          key={name}
          testID={`announcement-${name}`}
          label={t(`info.${name}`)}
          value={watch(name) ?? false}
          onChange={value => setValue(name, value)}
        />
      ))}
      <Failure error={post.error} />
      <Button
        label={t('info.publish')}
        busy={post.isPending}
        onPress={handleSubmit(body => post.mutate(body))}
      />
    </>
  );
}

function Published({ id, congressId, title, body, pinned }: Announcement) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const params = { congressId, announcementId: id };
  const pin = useMutation({
    mutationFn: (value: boolean) =>
      api.call('updateAnnouncement', {
        params,
        body: { pinned: value },
      }),
    onSuccess: changed =>
      dispatch(announcementsUpdated({ congressId, announcements: [changed] })),
  });
  const remove = useMutation({
    async mutationFn() {
      if (
        await confirm({
          title: t('info.deleteQuestion'),
          confirmLabel: t('common.delete'),
          destructive: true,
        })
      ) {
        await api.call('deleteAnnouncement', { params });
        dispatch(announcementsUpdated({ congressId, removedIds: [id] }));
      }
    },
  });
  return (
    <Card>
      <AppText weight="bold">{title}</AppText>
      <AppText color="secondary" numberOfLines={3}>
        {body}
      </AppText>
      <SwitchRow
        label={t('info.pinned')}
        value={pinned}
        onChange={pin.mutate}
      />
      <Failure error={pin.error ?? remove.error} />
      <Button
        kind="danger"
        label={t('common.delete')}
        busy={remove.isPending}
        onPress={() => remove.mutate()}
      />
    </Card>
  );
}

export default function AnnouncementsEditorScreen() {
  const { t } = useTranslation();
  const congressId = useAppSelector(selectOpenCongressId);
  const announcements = useAppSelector(state =>
    selectAnnouncements(state, congressId),
  );
  return (
    <Screen scroll title={t('info.editor')}>
      <NewAnnouncement congressId={congressId} />
      {announcements.map(each => (
        <Published key={each.id} {...each} />
      ))}
    </Screen>
  );
}
