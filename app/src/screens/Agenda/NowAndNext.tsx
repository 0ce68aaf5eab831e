import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { nowAndNext, type Visit } from '@congress/core/agenda/planning';
import type { Programme } from '@congress/core/programme/programme';
import { ForwardIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import {
  cardPlace,
  cardTime,
  cardTitle,
  durationWords,
  factsLine,
} from '../../shared/utils/cardWords';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';
import { useOpenCard } from './useOpenCard';

interface Props {
  cards: AgendaCard[];
  programme: Programme;
  now: number;
}

export function NowAndNext({ cards, programme, now }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const open = useOpenCard();
  const { now: current, next } = nowAndNext(cards, now);

  const renderVisit = (visit: Visit, when: string) => (
    <Touchable onPress={() => open(visit.card, visit.id)} style={styles.visit}>
      <View style={styles.words}>
        <AppText size={12} weight="bold" color="onPrimary" style={styles.when}>
          {when}
        </AppText>
        <AppText weight="medium" color="onPrimary" numberOfLines={2}>
          {visit.talk?.title ?? cardTitle(t, visit.card)}
        </AppText>
        <AppText size={14} color="onPrimary">
          {factsLine(
            cardTime(t, format, programme.zone, visit),
            cardPlace(programme, visit.card),
          )}
        </AppText>
      </View>
      <ForwardIcon size={20} color={colors.onPrimary} />
    </Touchable>
  );

  return current || next ? (
    <Card testID="now-next" style={styles.card}>
      {current && renderVisit(current, t('agenda.now'))}
      {current && next && <View style={styles.rule} />}
      {next &&
        renderVisit(
          next,
          t('agenda.nextIn', {
            duration: durationWords(t, next.startsAt - now),
          }),
        )}
    </Card>
  ) : null;
}

const useStyles = makeStyles(colors => ({
  card: {
    backgroundColor: colors.primary,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    paddingVertical: spacing.md,
    gap: spacing.md,
  },
  visit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1, gap: 2 },
  when: { textTransform: 'uppercase', letterSpacing: 0.5 },
  rule: { height: 1, backgroundColor: colors.accent },
}));
