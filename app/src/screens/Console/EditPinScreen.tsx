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

const BLANK = { label: '', kind: 'room', x: 0.5, y: 0.5 } as const;

export default function EditPinScreen({ route }: ScreenProps<'EditPin'>) {
  const { t } = useTranslation();
  const { programme, params } = useConsole();
  const { id, levelId } = route.params;
  const { levels, pins } = programme.venue;
  const level = levels.find(each => each.id === levelId);
  const pin = pins.find(each => each.id === id);
  const rooms = useMemo(() => roomRows(programme), [programme]);
  return (
    <Editor<PinFields>
      title={t('console.pin')}
      schema={pinFields}
      initial={{ ...BLANK, levelId, ...pin, roomId: pin?.roomId ?? '' }}
      save={body => api.call('savePin', { params, body })}
      removal={useDeleting('deletePin', id)}
    >
      {({ control, watch, setValue }) => (
        <>
          <AppText color="secondary">{t('console.tapPlan')}</AppText>
          {level && (
            <PinPlacer
              level={level}
              others={pins.filter(
                each => each.levelId === levelId && each !== pin,
              )}
              value={watch()}
              onChange={({ x, y }) => {
                setValue('x', x, { shouldDirty: true });
                setValue('y', y, { shouldDirty: true });
              }}
            />
          )}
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
            />
          )}
          <FormText control={control} name="label" label={t('console.name')} />
        </>
      )}
    </Editor>
  );
}
