import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { gapsBetween } from '@congress/core/agenda/planning';
import { groupBy } from '@congress/core/collections';
import type { Day } from '@congress/core/programme/model';
import type { Programme, Span } from '@congress/core/programme/programme';
import { programmeDayOf } from '@congress/core/time/zone';
import { DayChips } from '../../components/DayChips';
import { EmptyState } from '../../components/EmptyState';
import { useMinute } from '../../shared/utils/useMinute';
import { useSettled } from '../../shared/utils/useSettled';
import { spacing } from '../../styles/spacing';
import { AgendaRow, type Removal } from './AgendaRow';
import { DayHeading } from './DayHeading';
import { ExportActions } from './ExportActions';
import { ForYou } from './ForYou';
import { GapRow } from './GapRow';
import { NowAndNext } from './NowAndNext';
import { useBrowse } from './useBrowse';

interface Props {
  programme: Programme;
  cards: AgendaCard[];
  onRemoved(removal: Removal): void;
}

type Row = AgendaCard | Span;

const isCard = (row: Row): row is AgendaCard => 'id' in row;
const keyOf = (row: Row) => (isCard(row) ? row.id : String(row.startsAt));
const typeOf = (row: Row) => (isCard(row) ? 'card' : 'gap');
/** How far beyond the screen cards are drawn, once those on it are painted. */
const DRAW_DISTANCE = 400;
const STAY_PUT = { disabled: true };

/** The agenda, one day at a time. */
export const AgendaDays = memo(function Days({
  programme,
  cards,
  onRemoved,
}: Props) {
  const { t } = useTranslation();
  const browse = useBrowse();
  const now = useMinute();
  const { zone } = programme;
  const byDay = useMemo(
    () => groupBy(cards, card => programmeDayOf(card.startsAt, zone)),
    [cards, zone],
  );
  const planned = [...byDay.keys()];
  const days = [...new Set([...programme.days, ...planned])].sort();
  const clashing = new Set(
    planned.filter(each =>
      byDay.get(each)?.some(card => card.clash === 'certain'),
    ),
  );
  const today = programmeDayOf(now, zone);

  // The day in view holds when its last star goes. A choice lasts until the date changes.
  const [choice, choose] = useState<{ day: Day; on: Day } | null>(null);
  const day =
    choice?.on === today && days.includes(choice.day)
      ? choice.day
      : (planned.find(each => each >= today) ?? planned[0] ?? today);
  const ofDay = useMemo(() => byDay.get(day) ?? [], [byDay, day]);
  const rows = useMemo(
    () =>
      [...ofDay, ...gapsBetween(ofDay)].sort((a, b) => a.startsAt - b.startsAt),
    [ofDay],
  );

  const list = useRef<FlashListRef<Row>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [day]);
  const isSettled = useSettled(day);

  const renderRow = ({ item }: { item: Row }) => (
    <View style={styles.row}>
      {isCard(item) ? (
        <AgendaRow
          card={item}
          cards={cards}
          programme={programme}
          now={now}
          onRemoved={removal => {
            if (ofDay.length === 1) {
              choose({ day, on: today });
            }
            onRemoved(removal);
          }}
        />
      ) : (
        <GapRow gap={item} zone={zone} />
      )}
    </View>
  );

  return (
    <>
      <View style={styles.days}>
        <DayChips
          testID="agenda-day"
          days={days}
          today={today}
          selected={day}
          clashing={clashing}
          onSelect={each => choose({ day: each, on: today })}
        />
      </View>
      <FlashList
        ref={list}
        drawDistance={isSettled ? DRAW_DISTANCE : 0}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={STAY_PUT}
        ListHeaderComponent={
          <>
            {day === today && (
              <NowAndNext cards={ofDay} programme={programme} now={now} />
            )}
            <DayHeading day={day} cards={ofDay} zone={zone} />
          </>
        }
        ListEmptyComponent={
          <EmptyState title={t('agenda.emptyDay')} action={browse} />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <ForYou key={day} programme={programme} day={day} />
            <ExportActions programme={programme} cards={cards} />
          </View>
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  days: { paddingVertical: spacing.xs },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.xl },
});
