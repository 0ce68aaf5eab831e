import { useTranslation } from 'react-i18next';
import { roomFields, type RoomFields } from '@congress/core/console/fields';
import { FormText } from '../../components/FormText';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { Editor } from './parts/Editor';
import { useConsole } from './parts/useConsole';
import { useDeleting } from './parts/useDeleting';
import { useVenueForm } from './parts/useVenueForm';

export default function EditRoomScreen({ route }: ScreenProps<'EditRoom'>) {
  const { t } = useTranslation();
  const { params } = useConsole();
  const { id } = route.params;
  const form = useVenueForm(({ rooms }) => ({
    id,
    name: rooms.find(room => room.id === id)?.name ?? '',
  }));
  return (
    <Editor<RoomFields>
      {...form}
      title={t('console.room')}
      schema={roomFields}
      save={(fields, was) =>
        api.call('saveRoom', { params, body: { ...fields, was } })
      }
      removal={useDeleting('deleteRoom', id)}
    >
      {({ control }) => (
        <FormText control={control} name="name" label={t('console.name')} />
      )}
    </Editor>
  );
}
