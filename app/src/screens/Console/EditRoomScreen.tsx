import { useTranslation } from 'react-i18next';
import { roomFields } from '@congress/core/console/fields';
import { FormText } from '../../components/FormText';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { Editor } from './parts/Editor';
import { useConsole } from './parts/useConsole';
import { useDeleting } from './parts/useDeleting';

export default function EditRoomScreen({ route }: ScreenProps<'EditRoom'>) {
  const { t } = useTranslation();
  const { programme, params } = useConsole();
  const { id } = route.params;
  return (
    <Editor
      title={t('console.room')}
      schema={roomFields}
      initial={programme.roomById.get(id ?? '') ?? { name: '' }}
      save={body => api.call('saveRoom', { params, body })}
      removal={useDeleting('deleteRoom', id)}
    >
      {({ control }) => (
        <FormText control={control} name="name" label={t('console.name')} />
      )}
    </Editor>
  );
}
