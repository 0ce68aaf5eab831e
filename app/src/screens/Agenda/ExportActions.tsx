import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import type { Programme } from '@congress/core/programme/programme';
import { CalendarPlusIcon } from '../../assets/icons';
import { AgendaDownloads } from '../../components/AgendaDownloads';
import { Button } from '../../components/Button';
import { selectServerUrl } from '../../shared/redux/account';
import { useAppSelector } from '../../shared/redux/hooks';
import { shareFile } from '../../shared/services/share';
import { toast } from '../../shared/services/toast';
import { spacing } from '../../styles/spacing';

interface Props {
  programme: Programme;
  cards: AgendaCard[];
}

/** Takes the whole agenda elsewhere: to a calendar, and its files to the device. */
export function ExportActions({ programme, cards }: Props) {
  const { t } = useTranslation();
  const serverUrl = useAppSelector(selectServerUrl);

  async function exportAgenda() {
    const { agendaCalendar } = await import('./agendaCalendar');
    await shareFile({
      name: 'agenda.ics',
      mime: 'text/calendar',
      text: agendaCalendar(t, programme, cards, serverUrl),
    });
  }

  return (
    <View style={styles.actions}>
      {cards.some(card => !card.cancelled) && (
        <Button
          kind="secondary"
          testID="export-agenda"
          icon={CalendarPlusIcon}
          label={t('agenda.export')}
          onPress={() => exportAgenda().catch(() => toast(t('errors.unknown')))}
        />
      )}
      <AgendaDownloads />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
