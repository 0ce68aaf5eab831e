import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { nowAndNext } from '@congress/core/agenda/planning';
import type { Programme } from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { cardPlace, cardTitle } from '../../shared/utils/cardWords';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';

export function NowAndNext({
  cards,
  programme,
  now,
}: {
  cards: AgendaCard[];
  programme: Programme;
  now: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const ahead = nowAndNext(cards, now);
  return ahead.now || ahead.next ? (
    <Card testID="now-next" style={styles.card}>
      {(['now', 'next'] as const).map(when => {
        const card = ahead[when];
        return (
          card && (
            <View key={when}>
              <AppText size={12} weight="bold" color="onPrimary">
                {[
                  t(`agenda.${when}`),
                  format.span(card, programme.zone),
                  cardPlace(programme, card),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
              <AppText color="onPrimary" numberOfLines={2}>
                {cardTitle(t, card)}
              </AppText>
            </View>
          )
        );
      })}
    </Card>
  ) : null;
}

const useStyles = makeStyles(colors => ({
  card: {
    backgroundColor: colors.primary,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
  },
}));
