import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { AgendaEntry } from '@congress/core/agenda/agenda';
import type { Visit } from '@congress/core/agenda/planning';
import { speakersOf, type Programme } from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { selectAgenda } from '../../shared/redux/agenda';
import { useAppSelector } from '../../shared/redux/hooks';
import { cardPlace, cardTime, cardTitle } from '../../shared/utils/cardWords';
import { typeName } from '../../shared/utils/typeName';
import { useFormat } from '../../shared/utils/useFormat';
import { textScale } from '../../styles/fonts';
import { spacing } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';
import { useOpenCard } from './useOpenCard';
import { WaysOut } from './WaysOut';

/** Narrower than this, at the usual text size, the sides stand one above the other. */
const LEAST_WIDTH = 156;

/** One side of a conflict. `visit` is as it was when the comparison opened. */
export function Contender({
  visit,
  programme,
}: {
  visit: Visit;
  programme: Programme;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const open = useOpenCard();
  const { fontScale } = useWindowDimensions();
  const agenda = useAppSelector(selectAgenda);
  const { card } = visit;
  const { session } = card;
  const inTheWay = visit.entries.filter(entry => entry.clash);
  const held = agenda.find(each => each.id === card.id)?.entries ?? [];
  const remaining = inTheWay.filter(({ id }) =>
    held.some(entry => entry.id === id),
  );
  const place = cardPlace(programme, card);

  function renderEntry(entry: AgendaEntry) {
    const { id, talk, duty } = entry;
    const isGone = !remaining.includes(entry);
    const about = talk
      ? speakersOf(programme, talk.speakerIds)
          .map(speaker => speaker.name)
          .join(', ')
      : session && typeName(t, session.typeLabel ?? session.type);
    return (
      <Touchable key={id} onPress={() => open(card, id)} style={styles.entry}>
        {duty && <Pill label={t(`agenda.duty.${duty}`)} />}
        <AppText
          size={14}
          weight="medium"
          color={isGone ? 'secondary' : 'text'}
          style={isGone && styles.struck}
        >
          {talk?.title ?? cardTitle(t, card)}
        </AppText>
        {about ? (
          <AppText size={12} color="secondary" numberOfLines={2}>
            {about}
          </AppText>
        ) : null}
      </Touchable>
    );
  }

  return (
    <Card
      testID="contender"
      style={[styles.card, { flexBasis: LEAST_WIDTH * fontScale * textScale }]}
    >
      <View>
        <AppText size={14} weight="bold" color="link">
          {cardTime(t, format, programme.zone, visit)}
        </AppText>
        {place ? (
          <AppText size={12} color="secondary">
            {place}
          </AppText>
        ) : null}
      </View>
      <View style={styles.entries}>
        {card.meeting && (
          <AppText size={14} weight="medium">
            {cardTitle(t, card)}
          </AppText>
        )}
        {inTheWay.map(renderEntry)}
        {session && inTheWay.every(entry => entry.talk) && (
          <AppText size={12} color="secondary" numberOfLines={3}>
            {t('entry.in', { title: session.title })}
          </AppText>
        )}
      </View>
      <WaysOut
        card={card}
        entries={remaining.filter(entry => !entry.duty)}
        agenda={agenda}
        programme={programme}
      />
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  card: { flexGrow: 1, flexShrink: 1, padding: spacing.md },
  entries: { flexGrow: 1, gap: spacing.sm },
  entry: { gap: 2 },
  struck: { textDecorationLine: 'line-through' },
}));
