import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AgendaEntry } from '@congress/core/agenda/agenda';
import type { Talk } from '@congress/core/programme/model';
import { speakersOf, type Programme } from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { StarButton } from '../../components/StarButton';
import { Touchable } from '../../components/Touchable';
import { factsLine } from '../../shared/utils/cardWords';
import { useFormat } from '../../shared/utils/useFormat';
import { useOpen } from '../../shared/utils/useOpen';
import { spacing } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';

interface Props {
  entry: AgendaEntry;
  programme: Programme;
  onUnstarred(talk: Talk): void;
}

/** A talk or poster on its session's card. */
export function AgendaTalk({ entry, programme, onUnstarred }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const open = useOpen();
  const { talk, duty, cancelled } = entry;
  if (!talk) {
    return null;
  }
  const isTimed = talk.startOffset !== null;
  const clashes = isTimed && entry.clash === 'certain';
  const facts = factsLine(
    isTimed && format.span(entry, programme.zone),
    talk.number,
    talk.board && t('entry.board', { board: talk.board }),
    clashes && t('entry.clash'),
  );
  const names = speakersOf(programme, talk.speakerIds)
    .map(speaker => speaker.name)
    .join(', ');
  return (
    <View testID="agenda-talk" style={styles.talk}>
      <Touchable onPress={() => open('Session', talk.id)} style={styles.words}>
        {duty && <Pill label={t(`agenda.duty.${duty}`)} />}
        {talk.cancelled && <Pill tone="danger" label={t('agenda.cancelled')} />}
        {facts ? (
          <AppText
            size={12}
            weight="medium"
            color={clashes ? 'danger' : 'link'}
          >
            {facts}
          </AppText>
        ) : null}
        <AppText size={14} style={cancelled && styles.struck}>
          {talk.title}
        </AppText>
        {names && !duty ? (
          <AppText size={12} color="secondary" numberOfLines={1}>
            {names}
          </AppText>
        ) : null}
      </Touchable>
      {entry.starred && (
        <StarButton
          id={talk.id}
          title={talk.title}
          onToggled={() => onUnstarred(talk)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  talk: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  words: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  struck: { textDecorationLine: 'line-through' },
}));
