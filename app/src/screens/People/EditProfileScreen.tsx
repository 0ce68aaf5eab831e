import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import type { Venue } from '@congress/core/programme/model';
import { Choice } from '../../components/Choice';
import { Failure } from '../../components/Failure';
import { PersonAvatar } from '../../components/PersonAvatar';
import { ProfileForm } from '../../components/ProfileForm';
import { Screen } from '../../components/Screen';
import type { UploadSource } from '../../network/apiClient';
import { selectProfile, profileReceived } from '../../shared/redux/account';
import { api } from '../../shared/redux/appStore';
import { selectCongress } from '../../shared/redux/congresses';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme, selectTexts } from '../../shared/redux/programme';
import { toast } from '../../shared/services/toast';
import { usePerson } from '../../shared/utils/usePeople';
import { FacultyForm } from './FacultyForm';
import { PhotoButtons } from './PhotoButtons';

function BoothChoice({ userId, venue }: { userId: string; venue: Venue }) {
  const { t } = useTranslation();
  const me = usePerson(userId);
  const save = useMutation({
    mutationFn: (pinId: string) =>
      api.call('setBooth', {
        params: { congressId: venue.congress.id },
        body: { pinId: pinId || null },
      }),
    onSuccess: () => me.refetch(),
  });
  const booths = venue.pins
    .filter(pin => pin.kind === 'booth')
    .map(({ id, label }) => ({ value: id, label }));
  return (
    <>
      <Choice<string>
        label={t('editProfile.booth')}
        options={[{ value: '', label: t('editProfile.noBooth') }, ...booths]}
        value={me.data?.booth?.id ?? ''}
        onChange={save.mutate}
      />
      <Failure error={save.error ?? me.error} />
    </>
  );
}

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const congress = useAppSelector(selectCongress);
  const programme = useAppSelector(selectProgramme);
  const texts = useAppSelector(selectTexts);
  const savePhoto = async (source: UploadSource | null) =>
    dispatch(
      profileReceived(
        await (source
          ? api.upload('setPhoto', {}, source)
          : api.call('removePhoto')),
      ),
    );
  return (
    <Screen scroll title={t('editProfile.title')}>
      <PersonAvatar person={profile} size={88} />
      <PhotoButtons hasPhoto={Boolean(profile?.photoId)} save={savePhoto} />
      <ProfileForm onSaved={() => toast(t('editProfile.saved'))} />
      {profile && programme && congress?.ticket.role === 'exhibitor' && (
        <BoothChoice userId={profile.id} venue={programme.venue} />
      )}
      {texts &&
        congress?.speakerIds.map(id => {
          const speaker = programme?.speakerById.get(id);
          const bio = texts[id] ?? '';
          return (
            speaker && (
              <FacultyForm key={`${id}/${bio}`} speaker={speaker} bio={bio} />
            )
          );
        })}
    </Screen>
  );
}
