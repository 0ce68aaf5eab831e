import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  speakerFields,
  type SpeakerFields,
} from '@congress/core/console/fields';
import type { Speaker } from '@congress/core/programme/model';
import { FormText } from '../../components/FormText';
import { SpeakerAvatar } from '../../components/SpeakerAvatar';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { pickDocument } from '../../shared/services/documents';
import { spacing } from '../../styles/spacing';
import { Action } from './parts/Action';
import { StoredEditor } from './parts/Editor';
import { useConsole } from './parts/useConsole';
import { useDeleting } from './parts/useDeleting';

function Photo({ speaker }: { speaker: Speaker }) {
  const { t } = useTranslation();
  const input = useConsole().item(speaker.id);
  async function choose() {
    const file = await pickDocument('image');
    if (file) {
      await api.upload('setSpeakerPhoto', input, file.source);
    }
  }
  return (
    <View style={styles.photo}>
      <SpeakerAvatar speaker={speaker} size={88} />
      <View style={styles.buttons}>
        <Action label={t('editProfile.choosePhoto')} run={choose} />
        {speaker.photoId && (
          <Action
            kind="plain"
            label={t('editProfile.removePhoto')}
            run={() => api.call('removeSpeakerPhoto', input)}
          />
        )}
      </View>
    </View>
  );
}

export default function EditSpeakerScreen({
  route,
}: ScreenProps<'EditSpeaker'>) {
  const { t } = useTranslation();
  const { programme, params, item } = useConsole();
  const { id } = route.params;
  const speaker = programme.speakerById.get(id ?? '');
  return (
    <StoredEditor<SpeakerFields>
      title={t('roles.speaker')}
      schema={speakerFields}
      initial={{ name: '', affiliation: '', email: '', bio: '' }}
      load={id ? () => api.call('getSpeakerFields', item(id)) : undefined}
      save={(fields, was) =>
        api.call('saveSpeaker', { params, body: { ...fields, was } })
      }
      removal={useDeleting('deleteSpeaker', id)}
    >
      {({ control }) => (
        <>
          {speaker && <Photo speaker={speaker} />}
          <FormText control={control} name="name" label={t('console.name')} />
          <FormText
            control={control}
            name="affiliation"
            label={t('import.collisionFields.affiliation')}
          />
          <FormText
            control={control}
            name="email"
            label={t('import.collisionFields.email')}
            hint={t('console.linkHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormText
            control={control}
            name="bio"
            label={t('import.collisionFields.bio')}
            multiline
          />
        </>
      )}
    </StoredEditor>
  );
}

const styles = StyleSheet.create({
  photo: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  buttons: { flexShrink: 1, gap: spacing.xs },
});
