import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { previewOf } from '@congress/core/agenda/agenda';
import { rivalsOf } from '@congress/core/agenda/conflicts';
import { CheckIcon, StarIcon, WarningIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { selectAgenda } from '../../shared/redux/agenda';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectIsStarred, setStar } from '../../shared/redux/stars';
import { cardTitle } from '../../shared/utils/cardWords';
import { useFormat } from '../../shared/utils/useFormat';
import { radius, spacing } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';
import type { EntryProps } from './Summary';

const MOST_NAMED = 3;

/** The star, under what the entry overlaps in the user's agenda, starred yet or not. */
export function Attendance({ programme, session, talk }: EntryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { id } = talk ?? session;
  const agenda = useAppSelector(selectAgenda);
  const starred = useAppSelector(state => selectIsStarred(state, id));
  const card = previewOf({ session, talk }, agenda);
  const duty = card.entries[0]?.duty;
  const rivals = rivalsOf(card, agenda);
  const unnamed = rivals.length - MOST_NAMED;
  const warnings = [
    ...rivals.slice(0, MOST_NAMED).map(({ card: rival, certain }) =>
      t(certain ? 'session.clashes' : 'session.mayClash', {
        title: cardTitle(t, rival),
        time: format.span(rival, programme.zone),
      }),
    ),
    unnamed > 0 && t('agenda.andMore', { count: unnamed }),
    card.squeezed && t('agenda.squeezed'),
  ].filter(Boolean);

  return (
    <>
      {warnings.length > 0 && (
        <View testID="clashes" style={styles.clashes}>
          <WarningIcon size={18} color={colors.danger} />
          <View style={styles.warnings}>
            {warnings.map((warning, index) => (
              <AppText key={index} size={14} color="danger">
                {warning}
              </AppText>
            ))}
          </View>
        </View>
      )}
      {duty && !card.cancelled && (
        <Pill label={`${t('session.added')}: ${t(`agenda.duty.${duty}`)}`} />
      )}
      {(starred || !(card.cancelled || duty)) && (
        <Button
          testID="star"
          role="checkbox"
          aria-checked={starred}
          kind={starred ? 'secondary' : 'primary'}
          icon={starred ? CheckIcon : StarIcon}
          label={t(starred ? 'session.added' : 'session.add')}
          onPress={() => dispatch(setStar(id, !starred))}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  clashes: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.dangerTint,
  },
  warnings: { flex: 1, gap: spacing.sm },
}));
