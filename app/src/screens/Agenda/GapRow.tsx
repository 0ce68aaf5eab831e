import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lengthOf } from '@congress/core/agenda/conflicts';
import type { Zone } from '@congress/core/programme/model';
import type { Span } from '@congress/core/programme/programme';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { durationWords } from '../../shared/utils/cardWords';
import { useFormat } from '../../shared/utils/useFormat';
import { radius, spacing } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';

export function GapRow({ gap, zone }: { gap: Span; zone: Zone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Touchable
      testID="agenda-gap"
      onPress={() => navigation.navigate('Gap', gap)}
      style={styles.gap}
    >
      <View style={styles.words}>
        <AppText size={14} weight="medium" color="secondary">
          {t('agenda.freeFor', { duration: durationWords(t, lengthOf(gap)) })}
        </AppText>
        <AppText size={12} color="secondary">
          {format.span(gap, zone)}
        </AppText>
      </View>
      <AppText size={14} weight="medium" color="link" style={styles.words}>
        {t('agenda.whatFits')}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  gap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  words: { flexShrink: 1 },
}));
