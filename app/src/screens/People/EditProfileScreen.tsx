import { useTranslation } from 'react-i18next';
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
import { BoothForm } from './BoothForm';
import { FacultyForm } from './FacultyForm';
import { PhotoEditor } from './PhotoEditor';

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
      <PhotoEditor hasPhoto={Boolean(profile?.photoId)} save={savePhoto}>
        <PersonAvatar person={profile} size={88} />
      </PhotoEditor>
      <ProfileForm onSaved={() => toast(t('editProfile.saved'))} />
      {profile && programme && congress?.ticket.role === 'exhibitor' && (
        <BoothForm userId={profile.id} venue={programme.venue} />
      )}
      {texts &&
        congress?.speakerIds.map(id => {
          const speaker = programme?.speakerById.get(id);
          return (
            speaker && (
              <FacultyForm key={id} speaker={speaker} bio={texts[id] ?? ''} />
            )
          );
        })}
    </Screen>
  );
}
