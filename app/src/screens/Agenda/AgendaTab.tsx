import { useMemo, useState } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { gapsBetween } from '@congress/core/agenda/planning';
import { groupBy } from '@congress/core/collections';
import type { Programme, Span } from '@congress/core/programme/programme';
import { MINUTE, programmeDayOf } from '@congress/core/time/zone';
import { StarIcon } from '../../assets/icons';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { selectAgenda } from '../../shared/redux/agenda';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { useFormat } from '../../shared/utils/useFormat';
import { useMinute } from '../../shared/utils/useMinute';
import { spacing } from '../../styles/spacing';
import { AgendaActions } from './AgendaActions';
import { AgendaRow } from './AgendaRow';
import { ConflictSheet } from './ConflictSheet';
import { GapSheet } from './GapSheet';
import { NowAndNext } from './NowAndNext';

type Row = AgendaCard | (Span & { id?: undefined });

export default function AgendaTab() {
  const { t } = useTranslation();
  const programme = useAppSelector(selectProgramme);
  const cards = useAppSelector(selectAgenda);
  return programme && cards.length > 0 ? (
    <Agenda programme={programme} cards={cards} />
  ) : (
    <EmptyState icon={StarIcon} title={t('agenda.empty')} />
  );
}

function Agenda({
  programme,
  cards,
}: {
  programme: Programme;
  cards: AgendaCard[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useMinute();
  const [chosenDay, chooseDay] = useState('');
  const [conflict, setConflict] = useState<string[] | null>(null);
  const [gap, setGap] = useState<Span | null>(null);

  const byDay = useMemo(
    () => groupBy(cards, card => programmeDayOf(card.startsAt, programme.zone)),
    [cards, programme],
  );
  const days = [...byDay.keys()];
  const today = programmeDayOf(now, programme.zone);
  const day = byDay.has(chosenDay)
    ? chosenDay
    : (days.find(each => each >= today) ?? days[0] ?? '');
  const rows = useMemo<Row[]>(() => {
    const ofDay = byDay.get(day) ?? [];
    return [...ofDay, ...gapsBetween(ofDay)].sort(
      (a: Row, b: Row) => a.startsAt - b.startsAt,
    );
  }, [byDay, day]);

  const renderRow = ({ item }: { item: Row }) => (
    <View style={styles.row}>
      {item.id !== undefined ? (
        <AgendaRow
          card={item}
          cards={cards}
          programme={programme}
          onConflict={() =>
            setConflict([item.id, ...item.conflicts.map(each => each.cardId)])
          }
        />
      ) : (
        <Button
          kind="plain"
          testID="agenda-gap"
          label={t('agenda.gap', {
            minutes: Math.round((item.endsAt - item.startsAt) / MINUTE),
          })}
          onPress={() => setGap(item)}
        />
      )}
    </View>
  );

  return (
    <>
      <View style={styles.days}>
        <ChipRow>
          {days.map(each => (
            <Chip
              key={each}
              testID="agenda-day"
              label={format.day(each)}
              selected={each === day}
              onPress={() => chooseDay(each)}
            />
          ))}
        </ChipRow>
      </View>
      <FlashList
        key={day}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.id ?? String(row.startsAt)}
        getItemType={row => (row.id ? 'card' : 'gap')}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          day === today ? (
            <NowAndNext
              cards={byDay.get(day) ?? []}
              programme={programme}
              now={now}
            />
          ) : null
        }
        ListFooterComponent={
          <AgendaActions cards={cards} programme={programme} now={now} />
        }
      />
      {conflict && (
        <ConflictSheet
          cards={cards.filter(card => conflict.includes(card.id))}
          programme={programme}
          onClose={() => setConflict(null)}
        />
      )}
      {gap && (
        <GapSheet
          gap={gap}
          programme={programme}
          onClose={() => setGap(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { paddingVertical: spacing.xs },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
