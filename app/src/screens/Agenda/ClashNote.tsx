import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { rivalsOf } from '@congress/core/agenda/conflicts';
import { ForwardIcon, WarningIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { cardTitle } from '../../shared/utils/cardWords';
import { spacing } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';

/** The foot of a card that clashes. One that only may is quieter. */
export function ClashNote({
  card,
  cards,
}: {
  card: AgendaCard;
  cards: AgendaCard[];
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { danger } = useColors();
  const navigation = useNavigation();
  const [worst, ...others] = rivalsOf(card, cards);
  const sign = <WarningIcon size={18} color={danger} />;
  if (!worst) {
    return (
      card.squeezed && (
        <View testID="agenda-squeezed" style={[styles.note, styles.possible]}>
          {sign}
          <AppText size={14} color="danger" style={styles.words}>
            {t('agenda.squeezed')}
          </AppText>
        </View>
      )
    );
  }
  return (
    <Touchable
      testID="agenda-conflict"
      onPress={() => navigation.navigate('Conflict', { id: card.id })}
      style={[styles.note, worst.certain ? styles.certain : styles.possible]}
    >
      {sign}
      <View style={styles.words}>
        <AppText size={14} color="danger" numberOfLines={2}>
          {t(worst.certain ? 'agenda.clashes' : 'agenda.mayClash', {
            title: cardTitle(t, worst.card),
          })}
        </AppText>
        {others.length > 0 && (
          <AppText size={12} weight="medium" color="danger">
            {t('agenda.andMore', { count: others.length })}
          </AppText>
        )}
      </View>
      <ForwardIcon size={18} color={danger} />
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  certain: { backgroundColor: colors.dangerTint },
  possible: { borderTopWidth: 1, borderColor: colors.line },
  words: { flex: 1 },
}));
