import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { contendersWith } from '@congress/core/agenda/planning';
import type { Programme } from '@congress/core/programme/programme';
import { programmeDayOf } from '@congress/core/time/zone';
import { AppText } from '../../components/AppText';
import { AwaitingProgramme } from '../../components/AwaitingProgramme';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/names';
import { selectAgenda } from '../../shared/redux/agenda';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';
import { Contender } from './Contender';

export default function ConflictScreen({
  route,
  navigation,
}: ScreenProps<'Conflict'>) {
  const { t } = useTranslation();
  const programme = useAppSelector(selectProgramme);
  return programme ? (
    <Comparison
      id={route.params.id}
      programme={programme}
      onDone={navigation.goBack}
    />
  ) : (
    <Screen title={t('agenda.conflict')}>
      <AwaitingProgramme />
    </Screen>
  );
}

function Comparison({
  id,
  programme,
  onDone,
}: {
  id: string;
  programme: Programme;
  onDone(): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const agenda = useAppSelector(selectAgenda);
  // As they were on opening, so that a dropped one keeps its place and its Undo.
  const [contenders] = useState(() => contendersWith(id, agenda));
  const ids = new Set(contenders.map(visit => visit.card.id));
  const isSettled = !agenda.some(
    card =>
      ids.has(card.id) && card.conflicts.some(({ cardId }) => ids.has(cardId)),
  );
  const [first] = contenders;

  return (
    <Screen
      scroll
      title={t('agenda.conflict')}
      subtitle={
        first && (
          <AppText size={12} color="secondary">
            {format.longDay(programmeDayOf(first.startsAt, programme.zone))}
          </AppText>
        )
      }
    >
      {first && (
        <AppText size={14} color="secondary">
          {t(
            first.card.clash === 'certain'
              ? 'agenda.compareHelp'
              : 'agenda.untimedHelp',
          )}
        </AppText>
      )}
      <View style={styles.columns}>
        {contenders.map(visit => (
          <Contender key={visit.id} visit={visit} programme={programme} />
        ))}
      </View>
      {isSettled && (
        <AppText role="status" weight="medium" color="link" center>
          {t('agenda.settled')}
        </AppText>
      )}
      <Button
        kind={isSettled ? 'primary' : 'secondary'}
        testID="conflict-done"
        label={t('agenda.done')}
        onPress={onDone}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
