import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { congressFields } from '@congress/core/console/fields';
import { FormText } from '../../../components/FormText';
import { Editor, type EditorProps } from './Editor';

export function CongressEditor(
  props: Pick<
    EditorProps<z.output<typeof congressFields>>,
    'title' | 'initial' | 'save'
  >,
) {
  const { t } = useTranslation();
  return (
    <Editor {...props} schema={congressFields}>
      {({ control }) => (
        <>
          <FormText control={control} name="name" label={t('console.name')} />
          <FormText
            control={control}
            name="startDate"
            label={t('console.firstDay')}
            hint={t('console.dateHint')}
          />
          <FormText
            control={control}
            name="endDate"
            label={t('console.lastDay')}
            hint={t('console.dateHint')}
          />
          <FormText
            control={control}
            name="timezone"
            label={t('console.timezone')}
            hint={t('console.timezoneHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </Editor>
  );
}
