import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';
import { facultyFields } from '@congress/core/contract/people';
import type { Speaker } from '@congress/core/programme/model';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Failure } from '../../components/Failure';
import { FormText } from '../../components/FormText';
import { Heading } from '../../components/Heading';
import { SpeakerAvatar } from '../../components/SpeakerAvatar';
import type { UploadSource } from '../../network/apiClient';
import { api } from '../../shared/redux/appStore';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import { syncNow } from '../../shared/redux/sync';
import { toast } from '../../shared/services/toast';
import { useDiscardGuard } from '../../shared/utils/useDiscardGuard';
import { PhotoEditor } from './PhotoEditor';

export function FacultyForm({
  speaker,
  bio,
}: {
  speaker: Speaker;
  bio: string;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const congressId = useAppSelector(selectOpenCongressId);
  const params = { congressId, speakerId: speaker.id };
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(facultyFields),
    // A sync refreshes only the fields that the speaker hasn't touched.
    values: { name: speaker.name, affiliation: speaker.affiliation ?? '', bio },
    resetOptions: { keepDirtyValues: true },
  });
  useDiscardGuard(formState.isDirty);
  const save = useMutation({
    mutationFn: (body: z.output<typeof facultyFields>) =>
      api.call('updateOwnFaculty', { params, body }),
    onSuccess(_reply, body) {
      reset(body, { keepValues: true, keepDirtyValues: false });
      toast(t('editProfile.saved'));
      void dispatch(syncNow());
    },
  });
  async function savePhoto(source: UploadSource | null) {
    await (source
      ? api.upload('setOwnFacultyPhoto', { params }, source)
      : api.call('removeOwnFacultyPhoto', { params }));
    await dispatch(syncNow());
  }
  return (
    <Card testID="faculty-form">
      <Heading>{t('editProfile.faculty')}</Heading>
      <AppText size={14} color="secondary">
        {t('editProfile.facultyHint')}
      </AppText>
      <PhotoEditor hasPhoto={speaker.photoId !== null} save={savePhoto}>
        <SpeakerAvatar speaker={speaker} size={88} />
      </PhotoEditor>
      <FormText control={control} name="name" label={t('profileForm.name')} />
      <FormText
        control={control}
        name="affiliation"
        label={t('profileForm.affiliation')}
      />
      <FormText
        control={control}
        name="bio"
        label={t('profileForm.bio')}
        multiline
      />
      <Failure error={save.error} />
      <Button
        label={t('common.save')}
        busy={save.isPending}
        onPress={handleSubmit(body => save.mutate(body))}
      />
    </Card>
  );
}
