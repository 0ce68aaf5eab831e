import { useTranslation } from 'react-i18next';
import {
  speakerFields,
  type SpeakerFields,
} from '@congress/core/console/fields';
import { FormText } from '../../components/FormText';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { StoredEditor } from './parts/Editor';
import { useConsole } from './parts/useConsole';
import { useDeleting } from './parts/useDeleting';

export default function EditSpeakerScreen({
  route,
}: ScreenProps<'EditSpeaker'>) {
  const { t } = useTranslation();
  const { params, item } = useConsole();
  const { id } = route.params;
  return (
    <StoredEditor<SpeakerFields>
      title={t('roles.speaker')}
      schema={speakerFields}
      initial={{ name: '', affiliation: '', email: '', bio: '' }}
      load={id ? () => api.call('getSpeakerFields', item(id)) : undefined}
      save={body => api.call('saveSpeaker', { params, body })}
      removal={useDeleting('deleteSpeaker', id)}
    >
      {({ control }) => (
        <>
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
