import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { visitsOf } from '@congress/core/agenda/planning';
import { phaseOf } from '@congress/core/programme/phase';
import type { Programme } from '@congress/core/programme/programme';
import { MeetingIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { AttachmentList } from '../../components/AttachmentList';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChangeMark } from '../../components/ChangeMark';
import { Pill } from '../../components/Pill';
import { StarButton } from '../../components/StarButton';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch } from '../../shared/redux/hooks';
import { setStar } from '../../shared/redux/stars';
import {
  cardPlace,
  cardTime,
  cardTitle,
  factsLine,
} from '../../shared/utils/cardWords';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing, TARGET } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';
import { AgendaTalk } from './AgendaTalk';
import { ClashNote } from './ClashNote';
import { useOpenCard } from './useOpenCard';

/** A star that the user has just taken away. */
export interface Removal {
  id: string;
  title: string;
}

interface Props {
  card: AgendaCard;
  cards: AgendaCard[];
  programme: Programme;
  now: number;
  onRemoved(removal: Removal): void;
}

/** A card with more talks than this folds, down to one fewer. */
const MOST_UNFOLDED = 4;

export function AgendaRow({ card, cards, programme, now, onRemoved }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const open = useOpenCard();
  const [isUnfolded, setUnfolded] = useRecyclingState(false, [card.id]);
  const { id, session, entries } = card;
  const title = cardTitle(t, card);
  const place = factsLine(cardPlace(programme, card), session?.code);
  const whole = entries.find(entry => !entry.talk);
  const talks = entries.filter(entry => entry.talk);
  const folds = talks.length > MOST_UNFOLDED;
  const shownTalks = talks.filter(
    (entry, index) =>
      !folds ||
      isUnfolded ||
      index < MOST_UNFOLDED - 1 ||
      entry.duty ||
      entry.cancelled,
  );
  const materials = entries.flatMap(entry =>
    entry.duty ? ((entry.talk ?? session)?.attachments ?? []) : [],
  );
  const cancelled = entries.filter(entry => entry.cancelled);
  const isRunning = visitsOf(card).some(
    visit => phaseOf(visit, now) === 'running',
  );
  const time = cardTime(t, format, programme.zone, card);
  const status = session?.cancelled
    ? t('agenda.cancelled')
    : isRunning && t('entry.now');
  const duty = whole?.duty && t(`agenda.duty.${whole.duty}`);
  const spoken = [
    card.clash &&
      t(card.clash === 'certain' ? 'entry.clash' : 'entry.mayClash'),
    whole?.starred && t('entry.starred'),
  ];
  const timeColor = card.clash === 'certain' ? 'danger' : 'link';

  return (
    <Card testID="agenda-row" style={styles.card}>
      <View style={styles.head}>
        <Touchable
          label={[time, status, duty, title, place, ...spoken]
            .filter(Boolean)
            .join(', ')}
          onPress={() => open(card)}
          style={styles.words}
        >
          <View style={styles.line}>
            <AppText weight="bold" color={timeColor} style={styles.time}>
              {time}
            </AppText>
            {status && (
              <Pill
                label={status}
                tone={session?.cancelled ? 'danger' : 'tint'}
              />
            )}
            {duty && <Pill label={duty} />}
          </View>
          <AppText weight="medium" style={session?.cancelled && styles.struck}>
            {title}
          </AppText>
          {place ? (
            <AppText size={14} color="secondary">
              {place}
            </AppText>
          ) : null}
        </Touchable>
        <View style={styles.corner}>
          {card.meeting && <MeetingIcon size={24} color={colors.accent} />}
          {whole?.starred && (
            <StarButton
              id={id}
              title={title}
              onToggled={() => onRemoved({ id, title })}
            />
          )}
        </View>
      </View>
      <View style={styles.inset}>
        <ChangeMark ids={[id, ...entries.map(entry => entry.id)]} />
      </View>
      <ClashNote card={card} cards={cards} />
      {shownTalks.map(entry => (
        <AgendaTalk
          key={entry.id}
          entry={entry}
          programme={programme}
          onUnstarred={onRemoved}
        />
      ))}
      {folds && (
        <Button
          kind="plain"
          aria-expanded={isUnfolded}
          label={
            isUnfolded
              ? t('agenda.showFewer')
              : t('programme.showAll', { n: talks.length })
          }
          onPress={() => setUnfolded(!isUnfolded)}
          style={styles.foot}
        />
      )}
      {materials.length > 0 && (
        <View style={[styles.inset, styles.foot]}>
          <AttachmentList attachments={materials} />
        </View>
      )}
      {cancelled.length > 0 && (
        <Button
          kind="plain"
          label={t('agenda.dismiss')}
          onPress={() =>
            cancelled.forEach(entry => dispatch(setStar(entry.id, false)))
          }
          style={styles.foot}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  words: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  time: { flexShrink: 1 },
  corner: {
    width: TARGET,
    height: TARGET,
    margin: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inset: { paddingHorizontal: spacing.lg },
  foot: {
    minHeight: TARGET,
    borderRadius: 0,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  struck: { textDecorationLine: 'line-through' },
}));
