import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { pinFields, type PinFields } from '@congress/core/console/fields';
import { PIN_KINDS } from '@congress/core/programme/model';
import { AppText } from '../../components/AppText';
import { FormChoice } from '../../components/FormChoice';
import { FormText } from '../../components/FormText';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { Editor } from './parts/Editor';
import { FormPicker } from './parts/Picker';
import { PinPlacer } from './parts/PinPlacer';
import { roomRows } from './parts/rows';
import { useConsole } from './parts/useConsole';
import { useDeleting } from './parts/useDeleting';
import { useVenueForm } from './parts/useVenueForm';

const BLANK = { label: '', kind: 'room', x: 0.5, y: 0.5 } as const;

export default function EditPinScreen({ route }: ScreenProps<'EditPin'>) {
  const { t } = useTranslation();
  const { programme, params } = useConsole();
  const { id, levelId } = route.params;
  const { levels, pins } = programme.venue;
  const level = levels.find(each => each.id === levelId);
  const form = useVenueForm(venue => {
    const pin = venue.pins.find(each => each.id === id);
    return { ...BLANK, id, levelId, ...pin, roomId: pin?.roomId ?? '' };
  });
  const rooms = useMemo(() => roomRows(programme), [programme]);
  const nameOf = (roomId: string) => programme.roomById.get(roomId)?.name ?? '';
  return (
    <Editor<PinFields>
      title={t('console.pin')}
      schema={pinFields}
      {...form}
      save={(fields, was) =>
        api.call('savePin', { params, body: { ...fields, was } })
      }
      removal={useDeleting('deletePin', id)}
    >
      {({ control, watch, setValue }) => (
        <>
          <FormChoice
            control={control}
            name="kind"
            label={t('console.type')}
            options={PIN_KINDS.map(value => ({
              value,
              label: t(`console.pinKinds.${value}`),
            }))}
          />
          {watch('kind') === 'room' && (
            <FormPicker
              control={control}
              name="roomId"
              label={t('console.room')}
              rows={rooms}
              onPick={roomId => {
                // The name follows the room, until it is given another.
                if (watch('label') === nameOf(watch('roomId'))) {
                  setValue('label', nameOf(roomId), { shouldValidate: true });
                }
              }}
            />
          )}
          <FormText control={control} name="label" label={t('console.name')} />
          <AppText color="secondary">{t('console.tapPlan')}</AppText>
          {level && (
            <PinPlacer
              level={level}
              others={pins.filter(
                each => each.levelId === levelId && each.id !== id,
              )}
              value={watch()}
              onChange={({ x, y }) => {
                setValue('x', x, { shouldDirty: true });
                setValue('y', y, { shouldDirty: true });
              }}
            />
          )}
        </>
      )}
    </Editor>
  );
}
