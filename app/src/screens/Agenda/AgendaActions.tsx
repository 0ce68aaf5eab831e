import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import type { Programme } from '@congress/core/programme/programme';
import { suggest, type Suggestion } from '@congress/core/suggestions/suggest';
import { ShareIcon } from '../../assets/icons';
import { AgendaDownloads } from '../../components/AgendaDownloads';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EntryRow } from '../../components/EntryRow';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectStarredIds } from '../../shared/redux/stars';
import { shareFile } from '../../shared/services/share';
import { toast } from '../../shared/services/toast';
import { agendaCalendar } from '../../shared/utils/agendaCalendar';
import { spacing } from '../../styles/spacing';

const SUGGESTIONS = 3;
/** Suggestions wait, so that they never delay a star's paint. */
const SETTLE_MS = 400;

export function AgendaActions({
  cards,
  programme,
  now,
}: {
  cards: AgendaCard[];
  programme: Programme;
  now: number;
}) {
  const { t } = useTranslation();
  const starredIds = useAppSelector(selectStarredIds);
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);
  // Once the congress is over, all of it counts again.
  const from =
    programme.sessions.find(session => session.startsAt > now)?.startsAt ?? 0;
  useEffect(() => {
    const timer = setTimeout(
      () => setSuggestions(suggest(programme, starredIds, from, SUGGESTIONS)),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [programme, starredIds, from]);

  const exportAgenda = () =>
    shareFile({
      name: 'agenda.ics',
      mime: 'text/calendar',
      text: agendaCalendar(t, programme, cards),
    }).catch(() => toast(t('errors.unknown')));

  return (
    <View style={styles.actions}>
      <Button
        kind="secondary"
        testID="export-agenda"
        icon={ShareIcon}
        label={t('agenda.export')}
        onPress={exportAgenda}
      />
      <AgendaDownloads />
      {suggestions.length > 0 && (
        <AppText role="heading" size={18} weight="bold" style={styles.heading}>
          {t('agenda.forYou')}
        </AppText>
      )}
      {suggestions.map(({ session, reason }) => (
        <EntryRow
          key={session.id}
          id={session.id}
          showDay
          testID="suggestion-row"
          note={t(`agenda.reason.${reason.kind}`, { value: reason.value })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
  heading: { marginTop: spacing.md },
});
