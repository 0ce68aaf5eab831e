import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { countClashes } from '@congress/core/agenda/planning';
import type { Day, Zone } from '@congress/core/programme/model';
import { AppText } from '../../components/AppText';
import { Heading } from '../../components/Heading';
import { factsLine } from '../../shared/utils/cardWords';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';
import { ZoneHint } from '../../components/ZoneHint';

interface Props {
  day: Day;
  cards: AgendaCard[];
  zone: Zone;
}

/** The date, and how far the day is from being free of clashes. */
export function DayHeading({ day, cards, zone }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { certain, possible } = countClashes(cards);
  const [first] = cards;
  const clashes = factsLine(
    certain > 0 && t('agenda.clashCount', { count: certain }),
    possible > 0 && t('agenda.possibleCount', { count: possible }),
  );
  return (
    first && (
      <View style={styles.heading}>
        <View style={styles.line}>
          <Heading>{format.longDay(day)}</Heading>
          <AppText
            testID="clash-count"
            size={14}
            weight="medium"
            color={certain > 0 ? 'danger' : 'secondary'}
            style={styles.count}
          >
            {clashes || t('agenda.noClashes')}
          </AppText>
        </View>
        <ZoneHint at={first.startsAt} zone={zone} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  count: { flexShrink: 1 },
});
