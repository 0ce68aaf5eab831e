import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  levelFields,
  type LevelFields,
  type Was,
} from '@congress/core/console/fields';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormText } from '../../components/FormText';
import { Heading } from '../../components/Heading';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { pickDocument } from '../../shared/services/documents';
import { byName } from '../../shared/utils/byName';
import { PIN_ICONS } from '../../shared/utils/pinIcons';
import { Action } from './parts/Action';
import { Editor } from './parts/Editor';
import { useConsole } from './parts/useConsole';
import { useDeleting } from './parts/useDeleting';
import { useVenueForm } from './parts/useVenueForm';

function Pins({ levelId }: { levelId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pins = useConsole().programme.venue.pins.filter(
    pin => pin.levelId === levelId,
  );
  return (
    <Card>
      <Heading>{t('console.pins')}</Heading>
      <Button
        kind="secondary"
        label={t('console.addPin')}
        onPress={() => navigation.navigate('EditPin', { levelId })}
      />
      {byName(pins).map(({ id, label, kind }) => (
        <ListRow
          key={id}
          icon={PIN_ICONS[kind]}
          label={label}
          detail={t(`console.pinKinds.${kind}`)}
          onPress={() => navigation.navigate('EditPin', { id, levelId })}
        />
      ))}
    </Card>
  );
}

export default function EditLevelScreen({ route }: ScreenProps<'EditLevel'>) {
  const { t } = useTranslation();
  const { params, item } = useConsole();
  const { id } = route.params;
  const form = useVenueForm(({ levels }) => ({
    name: levels.find(level => level.id === id)?.name ?? '',
  }));
  const [plan, setPlan] =
    useState<Awaited<ReturnType<typeof pickDocument>>>(null);

  // The plan goes first: its refusal is the likelier, and then nothing has changed.
  async function save({ name }: LevelFields, was: Was) {
    if (plan) {
      await (id
        ? api.upload('replaceLevelPlan', item(id), plan.source)
        : api.upload('addLevel', { params, query: { name } }, plan.source));
    }
    if (id) {
      await api.call('renameLevel', { ...item(id), body: { name, was } });
    }
  }
  return (
    <Editor<LevelFields>
      {...form}
      title={t('console.level')}
      schema={levelFields}
      save={save}
      isIncomplete={!id && !plan}
      isChanged={plan !== null}
      removal={useDeleting('deleteLevel', id)}
    >
      {({ control }) => (
        <>
          <FormText control={control} name="name" label={t('console.name')} />
          <Action
            label={
              plan?.name ?? t(id ? 'console.replacePlan' : 'console.choosePlan')
            }
            run={async () => setPlan((await pickDocument('image')) ?? plan)}
          />
          {id && <Pins levelId={id} />}
        </>
      )}
    </Editor>
  );
}
