import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { doubleBookings } from '@congress/core/console/doubleBookings';
import {
  sessionFields,
  type SessionFields,
} from '@congress/core/console/fields';
import { SESSION_TYPES, type Session } from '@congress/core/programme/model';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormChoice } from '../../components/FormChoice';
import { FormText } from '../../components/FormText';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../routes/names';
import { api } from '../../shared/redux/appStore';
import { Attachments } from './parts/Attachments';
import { StoredEditor } from './parts/Editor';
import { Heading } from './parts/Heading';
import { FormPicker, FormPeople } from './parts/Picker';
import { joined, roomRows } from './parts/rows';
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

function Warnings({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { programme } = useConsole();
  const own = useMemo(
    () =>
      doubleBookings(programme).filter(each => each.sessions.includes(session)),
    [programme, session],
  );
  return own.map(({ name, sessions }, index) => (
    <Banner
      key={index}
      tone="danger"
      message={t('console.alsoIn', {
        name,
        title: sessions.find(other => other !== session)?.title,
      })}
    />
  ));
}

function Talks({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programme } = useConsole();
  const talks = [...programme.talkById.values()]
    .filter(talk => talk.sessionId === sessionId)
    .sort((a, b) => a.position - b.position);
  return (
    <View>
      <Heading>{t('console.talks')}</Heading>
      {talks.map(({ id, title, number, cancelled }) => (
        <ListRow
          key={id}
          label={title}
          detail={joined(cancelled && t('console.cancelled'), number)}
          onPress={() => navigation.navigate('EditTalk', { id, sessionId })}
        />
      ))}
      <Button
        kind="plain"
        label={t('console.addTalk')}
        onPress={() => navigation.navigate('EditTalk', { sessionId })}
      />
    </View>
  );
}

export default function EditSessionScreen({
  route,
}: ScreenProps<'EditSession'>) {
  const { t } = useTranslation();
  const { programme, params, item } = useConsole();
  const { id } = route.params;
  const session = programme.sessionById.get(id ?? '');
  const rooms = useMemo(() => roomRows(programme), [programme]);
  const timeHint = t('console.timeHint', { zone: programme.zone.name });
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
          {session && <Warnings session={session} />}
          <FormText
            control={control}
            name="title"
            label={t('console.titleField')}
          />
          <FormText
            control={control}
            name="date"
            label={t('console.date')}
            hint={t('console.dateHint')}
          />
          <FormText
            control={control}
            name="start"
            label={t('console.start')}
            hint={timeHint}
          />
          <FormText control={control} name="end" label={t('console.end')} />
          <FormText
            control={control}
            name="endDate"
            label={t('console.endDate')}
          />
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
          <FormText control={control} name="track" label={t('console.track')} />
          <FormText control={control} name="code" label={t('console.code')} />
          <FormPeople
            control={control}
            name="chairIds"
            label={t('console.chairs')}
          />
          <FormPeople
            control={control}
            name="speakerIds"
            label={t('console.speakers')}
          />
          <FormText
            control={control}
            name="abstract"
            label={t('console.abstract')}
            multiline
          />
          {session && <Talks sessionId={session.id} />}
          {session && <Attachments owner={session} />}
        </>
      )}
    </StoredEditor>
  );
}
