import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import { facultyFields } from '@congress/core/contract/people';
import type { Speaker } from '@congress/core/programme/model';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { FormText } from '../../components/FormText';
import type { UploadSource } from '../../network/apiClient';
import { congressFile } from '../../shared/redux/alerts/files';
import { api } from '../../shared/redux/appStore';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import { syncNow } from '../../shared/redux/sync';
import { toast } from '../../shared/services/toast';
import { useDiscardGuard } from '../../shared/utils/useDiscardGuard';
import { useFile } from '../../shared/utils/useFile';
import { PhotoButtons } from './PhotoButtons';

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
  const photo = useFile(
    speaker.photoId ? congressFile(congressId, speaker.photoId) : null,
  );
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(facultyFields),
    defaultValues: {
      name: speaker.name,
      affiliation: speaker.affiliation ?? '',
      bio,
    },
  });
  useDiscardGuard(formState.isDirty);
  const save = useMutation({
    mutationFn: () =>
      handleSubmit(async body => {
        await api.call('updateOwnFaculty', { params, body });
        reset(body);
        toast(t('editProfile.saved'));
      })(),
  });
  async function savePhoto(source: UploadSource | null) {
    await (source
      ? api.upload('setOwnFacultyPhoto', { params }, source)
      : api.call('removeOwnFacultyPhoto', { params }));
    await dispatch(syncNow());
  }
  return (
    <>
      <AppText role="heading" size={18} weight="bold">
        {t('editProfile.faculty')}
      </AppText>
      <Avatar name={speaker.name} uri={photo.uri} size={88} />
      <PhotoButtons hasPhoto={speaker.photoId !== null} save={savePhoto} />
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
        onPress={() => save.mutate()}
      />
    </>
  );
}
