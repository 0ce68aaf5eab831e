import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { otherShowings } from '@congress/core/agenda/planning';
import {
  findEntry,
  talkSpan,
  type Programme,
} from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectStarredIds, setStar } from '../../shared/redux/stars';
import { cardPlace, cardTitle } from '../../shared/utils/cardWords';
import { useFormat } from '../../shared/utils/useFormat';
import { radius, spacing } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';

interface Swap {
  out: string[];
  in: string[];
}

const MOST_SHOWINGS = 3;

export function ConflictSheet({
  cards,
  programme,
  onClose,
}: {
  cards: AgendaCard[];
  programme: Programme;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const starredIds = useAppSelector(selectStarredIds);
  const [undo, setUndo] = useState<Swap | null>(null);

  function apply(swap: Swap, undoable = true) {
    swap.in.forEach(id => dispatch(setStar(id, true)));
    swap.out.forEach(id => dispatch(setStar(id, false)));
    setUndo(undoable ? { out: swap.in, in: swap.out } : null);
  }

  const switchesFor = (id: string) =>
    otherShowings(programme, id)
      .filter(otherId => !starredIds.has(otherId))
      .slice(0, MOST_SHOWINGS)
      .map(otherId => {
        const other = findEntry(programme, otherId);
        const span =
          other &&
          ((other.talk && talkSpan(other.talk, other.session)) ??
            other.session);
        return (
          span && (
            <Button
              key={otherId}
              kind="secondary"
              label={t('agenda.switchTo', {
                time: format.dayAndTime(span.startsAt, programme.zone),
              })}
              onPress={() => apply({ out: [id], in: [otherId] })}
            />
          )
        );
      });

  return (
    <Sheet title={t('agenda.conflict')} onClose={onClose}>
      {undo && (
        <Banner
          message={t('agenda.changed')}
          action={{
            label: t('agenda.undo'),
            onPress: () => apply(undo, false),
          }}
        />
      )}
      <View style={styles.columns}>
        {cards.map(card => {
          const starred = card.entries
            .filter(entry => entry.starred)
            .map(entry => entry.id);
          return (
            <View key={card.id} style={styles.column}>
              <View style={styles.words}>
                <AppText size={14} weight="bold" color="link">
                  {format.span(card, programme.zone)}
                </AppText>
                <AppText size={14} weight="medium">
                  {cardTitle(t, card)}
                </AppText>
                <AppText size={12} color="secondary">
                  {cardPlace(programme, card)}
                </AppText>
                {card.entries.map(
                  ({ id, talk }) =>
                    talk && (
                      <AppText key={id} size={12}>
                        {talk.title}
                      </AppText>
                    ),
                )}
              </View>
              {starred.flatMap(switchesFor)}
              {starred.length > 0 && (
                <Button
                  kind="danger"
                  testID="drop"
                  label={t('agenda.drop')}
                  onPress={() => apply({ out: starred, in: [] })}
                />
              )}
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(colors => ({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  words: { flexGrow: 1, gap: spacing.xs },
}));
