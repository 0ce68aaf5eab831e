import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { phaseOf } from '@congress/core/programme/phase';
import { findEntry, talkSpan } from '@congress/core/programme/programme';
import type { Term } from '@congress/core/search/words';
import { useAppSelector } from '../shared/redux/hooks';
import { selectProgramme, selectTexts } from '../shared/redux/programme';
import { entryWords, type EntryOptions } from '../shared/utils/entryWords';
import { useEntryMarks } from '../shared/utils/useEntryMarks';
import { useFormat } from '../shared/utils/useFormat';
import { useMinute } from '../shared/utils/useMinute';
import { useOpen } from '../shared/utils/useOpen';
import { spacing, TARGET } from '../styles/spacing';
import { AppText } from './AppText';
import { Card } from './Card';
import { Highlighted } from './Highlighted';
import { Pill, type PillTone } from './Pill';
import { StarButton } from './StarButton';
import { Touchable } from './Touchable';

interface Props extends EntryOptions {
  /** A session's or a talk's. */
  id: string;
  note?: string;
  /** The search that found it, for marks and a snippet. */
  terms?: readonly Term[];
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

const pill = (label: string | false | null, tone: PillTone) =>
  label ? [{ label, tone }] : [];

/** A session or a talk as a card that opens it, with its star. */
export const EntryRow = memo(function Row({
  id,
  note,
  terms,
  testID,
  style,
  ...options
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const now = useMinute();
  const programme = useAppSelector(selectProgramme);
  const abstract = useAppSelector(state => terms && selectTexts(state)?.[id]);
  const marks = useEntryMarks(id, t);
  const entry = programme && findEntry(programme, id);
  if (!entry) {
    return null;
  }

  const { session, talk } = entry;
  const { title, facts, names, kinds, snippetOf } = entryWords(
    { t, format, programme, ...entry },
    options,
  );
  const snippet = terms && snippetOf(terms, abstract);
  const cancelled = talk?.cancelled || session.cancelled;
  const span = talk ? talkSpan(talk, session) : session;
  const status = cancelled
    ? t('entry.cancelled')
    : span && phaseOf(span, now) === 'running' && t('entry.now');
  const within =
    talk && !options.inSession && t('entry.in', { title: session.title });
  const pills = [
    ...pill(status, cancelled ? 'danger' : 'tint'),
    ...pill(marks.clashWords, 'danger'),
    ...pill(note ?? marks.starredTalks, 'tint'),
    ...kinds.flatMap(kind => pill(kind, 'plain')),
  ];
  // In the order shown, so that voice control finds the row by its words.
  const spoken = [
    facts,
    title,
    names,
    within,
    snippet,
    ...pills.map(({ label }) => label),
    marks.starredWord,
  ];

  return (
    <Card testID={testID} style={[styles.card, style]}>
      <Touchable
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => open('Session', id)}
        style={styles.body}
      >
        {facts ? (
          <AppText size={14} weight="medium" color="link" style={styles.beside}>
            {facts}
          </AppText>
        ) : null}
        <Highlighted
          text={title}
          terms={terms}
          weight="medium"
          style={[styles.beside, cancelled && styles.struck]}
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
        {within && (
          <AppText size={12} color="secondary" numberOfLines={1}>
            {within}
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
        {pills.length > 0 && (
          <View style={styles.pills}>
            {pills.map((each, position) => (
              <Pill key={position} {...each} />
            ))}
          </View>
        )}
      </Touchable>
      {(!cancelled || marks.starred) && (
        <StarButton id={id} title={title} style={styles.star} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  beside: { marginRight: TARGET + spacing.xs - spacing.lg },
  star: { position: 'absolute', top: 0, right: spacing.xs },
  struck: { textDecorationLine: 'line-through' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
