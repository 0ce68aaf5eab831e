import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { doubleBookings } from '@congress/core/console/doubleBookings';
import {
  sessionFields,
  type SessionFields,
} from '@congress/core/console/fields';
import { SESSION_TYPES, type Session } from '@congress/core/programme/model';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { FormChoice } from '../../components/FormChoice';
import { FormText } from '../../components/FormText';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { Attachments } from './parts/Attachments';
import { StoredEditor } from './parts/Editor';
import { EntryFields } from './parts/EntryFields';
import { FieldRow, FormDate } from './parts/fields';
import { FormPeople } from './parts/FormPeople';
import { FormPicker } from './parts/Picker';
import { roomRows } from './parts/rows';
import { Talks } from './parts/Talks';
import { useCancelling } from './parts/useCancelling';
import { useConsole } from './parts/useConsole';

const BLANK: Omit<SessionFields, 'date'> = {
  title: '',
  start: '',
  end: '',
  endDate: '',
  roomId: '',
  type: 'symposium',
  typeLabel: '',
  track: '',
  code: '',
  abstract: '',
  chairIds: [],
  speakerIds: [],
};

function Warnings({
  session,
  onOpen,
}: {
  session: Session;
  onOpen(id: string): void;
}) {
  const { t } = useTranslation();
  const { programme } = useConsole();
  const own = useMemo(
    () =>
      doubleBookings(programme).filter(each => each.sessions.includes(session)),
    [programme, session],
  );
  return own.map(({ name, sessions: [first, second] }, index) => {
    const { id, title } = first === session ? second : first;
    return (
      <Banner
        key={index}
        inset
        tone="danger"
        message={t('console.alsoIn', { name, title })}
        action={{ label: t('console.show'), onPress: () => onOpen(id) }}
      />
    );
  });
}

export default function EditSessionScreen({
  route,
  navigation,
}: ScreenProps<'EditSession'>) {
  const { t } = useTranslation();
  const { programme, params, item } = useConsole();
  const { id } = route.params;
  const session = programme.sessionById.get(id ?? '');
  const rooms = useMemo(() => roomRows(programme), [programme]);
  return (
    <StoredEditor<SessionFields>
      title={t('console.session')}
      schema={sessionFields}
      initial={{ ...BLANK, date: programme.venue.congress.startDate }}
      load={id ? () => api.call('getSessionFields', item(id)) : undefined}
      save={body => api.call('saveSession', { params, body })}
      removal={useCancelling(session)}
    >
      {({ control }) => (
        <>
          {session && (
            <Warnings
              session={session}
              onOpen={other => navigation.push('EditSession', { id: other })}
            />
          )}
          <EntryFields
            control={control}
            timeHint={t('console.timesIn', { zone: programme.zone.name })}
            within={
              <FieldRow>
                <FormDate
                  control={control}
                  name="date"
                  label={t('console.date')}
                />
                <FormDate
                  control={control}
                  name="endDate"
                  label={t('console.lastDate')}
                  hint={t('console.lastDateHint')}
                />
              </FieldRow>
            }
          >
            <FormPicker
              control={control}
              name="roomId"
              label={t('console.room')}
              rows={rooms}
              none={t('console.none')}
            />
            <FormChoice
              control={control}
              name="type"
              label={t('console.type')}
              options={SESSION_TYPES.map(value => ({
                value,
                label: t(`sessionTypes.${value}`),
              }))}
            />
            <FormText
              control={control}
              name="typeLabel"
              label={t('console.typeLabel')}
            />
            <FieldRow>
              <FormText
                control={control}
                name="track"
                label={t('console.track')}
              />
              <FormText
                control={control}
                name="code"
                label={t('console.code')}
              />
            </FieldRow>
            <FormPeople
              control={control}
              name="chairIds"
              label={t('console.chairs')}
            />
          </EntryFields>
          {session ? (
            <>
              <Talks session={session} />
              <Attachments owner={session} />
            </>
          ) : (
            <AppText size={14} color="secondary">
              {t('console.saveFirst')}
            </AppText>
          )}
        </>
      )}
    </StoredEditor>
  );
}
