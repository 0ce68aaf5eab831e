import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { compareText } from '@congress/core/collections';
import { name } from '@congress/core/console/fields';
import { Button } from '../../components/Button';
import { FormText } from '../../components/FormText';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { pickDocument } from '../../shared/services/documents';
import { Action } from './parts/Action';
import { Editor } from './parts/Editor';
import { Heading } from './parts/Heading';
import { useConsole } from './parts/useConsole';
import { useDeleting } from './parts/useDeleting';

const levelFields = z.object({ name });

export default function EditLevelScreen({
  route,
  navigation,
}: ScreenProps<'EditLevel'>) {
  const { t } = useTranslation();
  const { programme, params, item } = useConsole();
  const { levels, pins } = programme.venue;
  const level = levels.find(each => each.id === route.params.id);
  const [plan, setPlan] =
    useState<Awaited<ReturnType<typeof pickDocument>>>(null);

  async function save(fields: z.output<typeof levelFields>) {
    if (level) {
      await api.call('renameLevel', { ...item(level.id), body: fields });
    }
    if (plan) {
      await (level
        ? api.upload('replaceLevelPlan', item(level.id), plan.source)
        : api.upload('addLevel', { params, query: fields }, plan.source));
    }
  }
  return (
    <Editor
      title={t('console.level')}
      schema={levelFields}
      initial={{ name: level?.name ?? '' }}
      save={save}
      isIncomplete={!level && !plan}
      removal={useDeleting('deleteLevel', level?.id)}
    >
      {({ control }) => (
        <>
          <FormText control={control} name="name" label={t('console.name')} />
          <Action
            label={plan?.name ?? t('console.choosePlan')}
            run={async () => setPlan((await pickDocument('image')) ?? plan)}
          />
          {level && (
            <View>
              <Heading>{t('console.pins')}</Heading>
              <Button
                kind="plain"
                label={t('console.addPin')}
                onPress={() =>
                  navigation.navigate('EditPin', { levelId: level.id })
                }
              />
              {pins
                .filter(pin => pin.levelId === level.id)
                .sort((a, b) => compareText(a.label, b.label))
                .map(({ id, label, kind, levelId }) => (
                  <ListRow
                    key={id}
                    label={label}
                    detail={t(`console.pinKinds.${kind}`)}
                    onPress={() =>
                      navigation.navigate('EditPin', { id, levelId })
                    }
                  />
                ))}
            </View>
          )}
        </>
      )}
    </Editor>
  );
}
