import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { talkFields, type TalkFields } from '@congress/core/console/fields';
import { FormText } from '../../components/FormText';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { useFormat } from '../../shared/utils/useFormat';
import { Attachments } from './parts/Attachments';
import { StoredEditor } from './parts/Editor';
import { EntryFields } from './parts/EntryFields';
import { FieldRow } from './parts/fields';
import { FormPicker } from './parts/Picker';
import { sessionRow } from './parts/rows';
import { useCancelling } from './parts/useCancelling';
import { useConsole } from './parts/useConsole';

const BLANK = {
  title: '',
  number: '',
  board: '',
  start: '',
  end: '',
  abstract: '',
  speakerIds: [],
};

export default function EditTalkScreen({ route }: ScreenProps<'EditTalk'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { programme, params, item } = useConsole();
  const { id, sessionId } = route.params;
  const talk = programme.talkById.get(id ?? '');
  const sessions = useMemo(
    () =>
      programme.sessions.map(session => sessionRow(programme, format, session)),
    [programme, format],
  );
  return (
    <StoredEditor<TalkFields>
      title={t('console.talk')}
      schema={talkFields}
      initial={{ ...BLANK, sessionId }}
      load={id ? () => api.call('getTalkFields', item(id)) : undefined}
      save={body => api.call('saveTalk', { params, body })}
      removal={useCancelling(talk)}
    >
      {({ control }) => (
        <>
          <EntryFields
            control={control}
            timeHint={t('console.talkTimes', { zone: programme.zone.name })}
            within={
              <FormPicker
                control={control}
                name="sessionId"
                label={t('console.session')}
                rows={sessions}
              />
            }
          >
            <FieldRow>
              <FormText
                control={control}
                name="number"
                label={t('import.collisionFields.number')}
              />
              <FormText
                control={control}
                name="board"
                label={t('import.collisionFields.board')}
              />
            </FieldRow>
          </EntryFields>
          {talk && <Attachments owner={talk} />}
        </>
      )}
    </StoredEditor>
  );
}
