import { useTranslation } from 'react-i18next';
import {
  congressFields,
  type CongressForm,
} from '@congress/core/console/fields';
import { FormText } from '../../../components/FormText';
import { Editor, type EditorProps } from './Editor';
import { FieldRow, FormDate } from './fields';

export function CongressEditor(
  props: Pick<EditorProps<CongressForm>, 'title' | 'initial' | 'save' | 'load'>,
) {
  const { t } = useTranslation();
  return (
    <Editor {...props} schema={congressFields}>
      {({ control }) => (
        <>
          <FormText control={control} name="name" label={t('console.name')} />
          <FieldRow>
            <FormDate
              control={control}
              name="startDate"
              label={t('console.firstDay')}
            />
            <FormDate
              control={control}
              name="endDate"
              label={t('console.lastDay')}
            />
          </FieldRow>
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
