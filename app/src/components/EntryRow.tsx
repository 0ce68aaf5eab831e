import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { starredTalksOf } from '@congress/core/programme/filters';
import type { Session, Talk } from '@congress/core/programme/model';
import { phaseOf } from '@congress/core/programme/phase';
import {
  findEntry,
  roomNameOf,
  speakersOf,
  talkSpan,
  type Programme,
} from '@congress/core/programme/programme';
import { snippetFor } from '@congress/core/search/highlight';
import type { Term } from '@congress/core/search/words';
import { programmeDayOf } from '@congress/core/time/zone';
import { selectAgenda } from '../shared/redux/agenda';
import { useAppSelector } from '../shared/redux/hooks';
import { selectProgramme, selectTexts } from '../shared/redux/programme';
import { selectIsStarred, selectStarredIds } from '../shared/redux/stars';
import { typeName } from '../shared/utils/typeName';
import { useFormat } from '../shared/utils/useFormat';
import { useMinute } from '../shared/utils/useMinute';
import { useOpen } from '../shared/utils/useOpen';
import { spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { Card } from './Card';
import { Highlighted } from './Highlighted';
import { Pill } from './Pill';
import { StarButton } from './StarButton';
import { Touchable } from './Touchable';

interface Props {
  /** A session's or a talk's. */
  id: string;
  showDay?: boolean;
  /** For a talk listed under its session: leaves out what the session already says. */
  inSession?: boolean;
  note?: string;
  /** The search that found it, for marks and a snippet. */
  terms?: readonly Term[];
  testID?: string;
}

/** A session or a talk as a card that opens it, with its star. */
export const EntryRow = memo(function Row(props: Props) {
  const programme = useAppSelector(selectProgramme);
  const entry = programme && findEntry(programme, props.id);
  return entry && <EntryCard {...props} {...entry} programme={programme} />;
});

const joined = (parts: unknown[], separator: string) =>
  parts.filter(Boolean).join(separator);

function EntryCard({
  id,
  programme,
  session,
  talk,
  showDay,
  inSession,
  note,
  terms,
  testID,
}: Props & { programme: Programme; session: Session; talk: Talk | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const now = useMinute();
  const starred = useAppSelector(state => selectIsStarred(state, id));
  const starredTalks = useAppSelector(state =>
    talk
      ? 0
      : starredTalksOf(programme, session, selectStarredIds(state)).length,
  );
  const clashing = useAppSelector(
    state =>
      !talk &&
      selectAgenda(state).some(
        card => card.id === id && card.conflicts.some(one => one.certain),
      ),
  );
  const abstract = useAppSelector(state => terms && selectTexts(state)?.[id]);

  const { zone } = programme;
  const { title, speakerIds, cancelled: withdrawn } = talk ?? session;
  const cancelled = withdrawn || session.cancelled;
  const span = talk ? talkSpan(talk, session) : session;
  const running = !cancelled && span && phaseOf(span, now) === 'running';
  const time = span
    ? format.span(span, zone)
    : !inSession && t('entry.during', { time: format.span(session, zone) });
  const facts = joined(
    [
      showDay && format.day(programmeDayOf(session.startsAt, zone)),
      time,
      !inSession && roomNameOf(programme, session),
      talk ? talk.number : session.code,
      talk?.board && t('entry.board', { board: talk.board }),
    ],
    ' · ',
  );
  const people = speakersOf(programme, speakerIds);
  const names = people.map(person => person.name).join(', ');
  const chairs = talk ? [] : speakersOf(programme, session.chairIds);
  const snippet =
    terms &&
    snippetFor(terms, joined([title, facts, names], ' '), [
      ...chairs.map(chair => chair.name),
      ...[...people, ...chairs].map(person => person.affiliation),
      abstract,
    ]);
  const status = cancelled ? t('entry.cancelled') : running && t('entry.now');
  const remark =
    note ?? (starredTalks > 0 && t('entry.starredTalks', { n: starredTalks }));

  return (
    <Card testID={testID} style={styles.card}>
      <Touchable
        label={joined(
          [
            title,
            facts,
            names,
            status,
            remark,
            clashing && t('entry.clash'),
            starred && t('entry.starred'),
          ],
          ', ',
        )}
        onPress={() => open('Session', id)}
        style={styles.body}
      >
        {facts ? (
          <AppText size={14} weight="medium" color="link">
            {facts}
          </AppText>
        ) : null}
        <Highlighted
          text={title}
          terms={terms}
          weight="medium"
          style={cancelled && styles.struck}
        />
        {names ? (
          <Highlighted
            text={names}
            terms={terms}
            size={14}
            color="secondary"
            numberOfLines={2}
          />
        ) : null}
        {talk && !inSession && (
          <AppText size={12} color="secondary" numberOfLines={1}>
            {t('entry.in', { title: session.title })}
          </AppText>
        )}
        {snippet ? (
          <Highlighted
            text={snippet}
            terms={terms}
            size={14}
            color="secondary"
          />
        ) : null}
        {(!talk || status || remark) && (
          <View style={styles.pills}>
            {status && (
              <Pill label={status} tone={cancelled ? 'danger' : 'tint'} />
            )}
            {clashing && <Pill tone="danger" label={t('entry.clash')} />}
            {remark && <Pill label={remark} />}
            {!talk && (
              <Pill
                tone="plain"
                label={typeName(t, session.typeLabel ?? session.type)}
              />
            )}
            {!talk && session.track && (
              <Pill tone="plain" label={session.track} />
            )}
          </View>
        )}
      </Touchable>
      {(!cancelled || starred) && (
        <View style={styles.star}>
          <StarButton id={id} title={title} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, flexDirection: 'row' },
  body: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  star: { padding: spacing.xs },
  struck: { textDecorationLine: 'line-through' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
