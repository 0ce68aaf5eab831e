import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AgendaCard, AgendaEntry } from '@congress/core/agenda/agenda';
import type { Programme } from '@congress/core/programme/programme';
import { ForwardIcon, WarningIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChangeMark } from '../../components/ChangeMark';
import { Pill } from '../../components/Pill';
import { StarButton } from '../../components/StarButton';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch } from '../../shared/redux/hooks';
import { setStar } from '../../shared/redux/stars';
import { cardPlace, cardTitle } from '../../shared/utils/cardWords';
import { useFormat } from '../../shared/utils/useFormat';
import { radius, spacing } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';

interface Props {
  card: AgendaCard;
  cards: AgendaCard[];
  programme: Programme;
  onConflict(): void;
}

export function AgendaRow({ card, cards, programme, onConflict }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const title = cardTitle(t, card);
  const place = cardPlace(programme, card);
  const span = format.span(card, programme.zone);
  const isLoose =
    !card.meeting && card.entries.every(entry => entry.timing !== 'fixed');
  const time = isLoose ? t('agenda.during', { span }) : span;
  const whole = card.entries.find(entry => !entry.talk);
  const dismissable = card.entries.filter(entry => entry.cancelled);

  const certain = card.conflicts.filter(each => each.certain);
  const [worst, ...others] = certain.length > 0 ? certain : card.conflicts;
  const rival = cards.find(other => other.id === worst?.cardId);
  const clash =
    rival &&
    t(worst?.certain ? 'agenda.clashes' : 'agenda.mayClash', {
      title: cardTitle(t, rival),
    }) + (others.length > 0 ? ` (+${others.length})` : '');

  function renderTalk({
    id,
    talk,
    duty,
    timing,
    starred,
    cancelled,
    ...times
  }: AgendaEntry) {
    const facts = [
      timing === 'fixed' && format.span(times, programme.zone),
      talk?.number,
      talk?.board,
      duty && t(`agenda.duty.${duty}`),
    ]
      .filter(Boolean)
      .join(' · ');
    return (
      talk && (
        <View key={id} style={[styles.line, styles.talk]}>
          <Touchable
            label={`${talk.title}, ${facts}`}
            onPress={() => navigation.navigate('Session', { id })}
            style={styles.words}
          >
            {facts ? (
              <AppText size={12} weight="medium" color="link">
                {facts}
              </AppText>
            ) : null}
            <AppText size={14} style={cancelled && styles.struck}>
              {talk.title}
            </AppText>
          </Touchable>
          {starred && <StarButton id={id} title={talk.title} />}
        </View>
      )
    );
  }

  return (
    <Card testID="agenda-row" style={certain.length > 0 && styles.conflicted}>
      <View style={styles.line}>
        <Touchable
          label={[title, time, place, clash].filter(Boolean).join(', ')}
          onPress={() =>
            card.meeting
              ? navigation.navigate('Meetings')
              : navigation.navigate('Session', { id: card.id })
          }
          style={styles.words}
        >
          <View style={styles.pills}>
            <Pill label={time} />
            {whole?.duty && <Pill label={t(`agenda.duty.${whole.duty}`)} />}
            {card.cancelled && (
              <Pill tone="danger" label={t('agenda.cancelled')} />
            )}
          </View>
          <AppText weight="medium" style={card.cancelled && styles.struck}>
            {title}
          </AppText>
          {place ? (
            <AppText size={14} color="secondary">
              {place}
            </AppText>
          ) : null}
        </Touchable>
        {whole?.starred && <StarButton id={card.id} title={title} />}
      </View>
      <ChangeMark ids={[card.id, ...card.entries.map(entry => entry.id)]} />
      {card.entries.map(renderTalk)}
      {clash ? (
        <Touchable
          testID="agenda-conflict"
          label={clash}
          onPress={onConflict}
          style={[styles.line, styles.clash]}
        >
          <WarningIcon size={18} color={colors.danger} />
          <AppText
            size={14}
            color="danger"
            numberOfLines={2}
            style={styles.words}
          >
            {clash}
          </AppText>
          <ForwardIcon size={18} color={colors.danger} />
        </Touchable>
      ) : null}
      {card.squeezed && (
        <AppText size={14} color="danger">
          {t('agenda.squeezed')}
        </AppText>
      )}
      {dismissable.length > 0 && (
        <Button
          kind="secondary"
          label={t('agenda.dismiss')}
          onPress={() =>
            dismissable.forEach(({ id }) => dispatch(setStar(id, false)))
          }
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  conflicted: { borderLeftWidth: 4, borderColor: colors.danger },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  talk: { borderTopWidth: 1, borderColor: colors.line, paddingTop: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
  clash: {
    backgroundColor: colors.dangerTint,
    borderRadius: radius.card,
    padding: spacing.sm,
  },
}));
