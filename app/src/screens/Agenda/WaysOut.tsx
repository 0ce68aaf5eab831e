import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaCard, AgendaEntry } from '@congress/core/agenda/agenda';
import { switchesFor, type Swap } from '@congress/core/agenda/showings';
import type { Programme } from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch } from '../../shared/redux/hooks';
import { setStar } from '../../shared/redux/stars';
import { factsLine } from '../../shared/utils/cardWords';
import { useFormat } from '../../shared/utils/useFormat';
import { radius, spacing } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';
import { useOpenCard } from './useOpenCard';

interface Props {
  card: AgendaCard;
  /** Those of the card's entries that are in the way and can be given up. */
  entries: AgendaEntry[];
  agenda: AgendaCard[];
  programme: Programme;
}

const MOST_SWITCHES = 2;

/** Drop, switch to another showing, and undo either. */
export function WaysOut({ card, entries, agenda, programme }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const open = useOpenCard();
  const [done, setDone] = useState<(Swap & { outcome: string })[]>([]);
  const [last, ...earlier] = done;

  function apply(swap: Swap) {
    swap.in.forEach(id => dispatch(setStar(id, true)));
    swap.out.forEach(id => dispatch(setStar(id, false)));
  }
  function choose(swap: Swap, outcome: string) {
    apply(swap);
    setDone([{ ...swap, outcome }, ...done]);
  }

  const renderSwitches = (entry: AgendaEntry) =>
    switchesFor(programme, agenda, { card, entry }, Date.now())
      .slice(0, MOST_SWITCHES)
      .map(option => {
        const time = format.dayAndTime(option.startsAt, programme.zone);
        return (
          <Way
            key={option.in[0]}
            label={t('agenda.switchTo', { time })}
            detail={factsLine(
              entries.length > 1 && entry.talk?.number,
              option.clashes && t('agenda.clashesToo'),
            )}
            onPress={() => choose(option, t('agenda.switched', { time }))}
          />
        );
      });

  return (
    <>
      {card.meeting && (
        <Way label={t('agenda.openMeetings')} onPress={() => open(card)} />
      )}
      {entries.flatMap(renderSwitches)}
      {entries.length > 0 && (
        <Way
          danger
          label={t('agenda.drop')}
          onPress={() =>
            choose(
              { out: entries.map(entry => entry.id), in: [] },
              t('agenda.dropped'),
            )
          }
        />
      )}
      {last && (
        <>
          <AppText role="status" size={12} color="secondary" center>
            {last.outcome}
          </AppText>
          <Way
            label={t('agenda.undo')}
            onPress={() => {
              apply({ out: last.in, in: last.out });
              setDone(earlier);
            }}
          />
        </>
      )}
    </>
  );
}

/** A button small enough for half a phone's width. */
function Way({
  label,
  detail,
  danger,
  onPress,
}: {
  label: string;
  detail?: string;
  danger?: boolean;
  onPress(): void;
}) {
  const styles = useStyles();
  const color = danger ? 'danger' : 'onTint';
  return (
    <Touchable onPress={onPress} style={[styles.way, danger && styles.danger]}>
      <AppText size={14} weight="medium" color={color} center>
        {label}
      </AppText>
      {detail ? (
        <AppText size={12} color={color} center>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  way: {
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  danger: { backgroundColor: colors.dangerTint },
}));
