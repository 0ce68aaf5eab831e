import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { whatFits } from '@congress/core/agenda/planning';
import { programmeDayOf } from '@congress/core/time/zone';
import { CalendarIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { AwaitingProgramme } from '../../components/AwaitingProgramme';
import { EmptyState } from '../../components/EmptyState';
import { EntryList, type ListItem } from '../../components/EntryList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/names';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { useFormat } from '../../shared/utils/useFormat';

const GROUPS = ['sessions', 'talks', 'posters'] as const;

/** What can be attended in a free time. */
export default function GapScreen({ route }: ScreenProps<'Gap'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const programme = useAppSelector(selectProgramme);
  const gap = route.params;
  const items = useMemo(() => {
    const fitting = programme && whatFits(programme, gap);
    return GROUPS.flatMap((group): ListItem[] => {
      const ids = fitting?.[group] ?? [];
      const text = t(`agenda.fitting.${group}`, { n: ids.length });
      const rows = ids.map((id): ListItem => ({
        kind: 'entry',
        key: id,
        row: { id, testID: 'gap-row' },
      }));
      return rows.length > 0
        ? [{ kind: 'heading', key: group, text }, ...rows]
        : [];
    });
  }, [programme, gap, t]);

  if (!programme) {
    return (
      <Screen title={t('tabs.agenda')}>
        <AwaitingProgramme />
      </Screen>
    );
  }
  const { zone } = programme;
  return (
    <Screen
      title={t('agenda.free', { span: format.span(gap, zone) })}
      subtitle={
        <AppText size={12} color="secondary">
          {format.longDay(programmeDayOf(gap.startsAt, zone))}
        </AppText>
      }
    >
      {items.length > 0 ? (
        <EntryList items={items} stickyHeadings />
      ) : (
        <EmptyState
          icon={CalendarIcon}
          title={t('agenda.nothingFits')}
          message={t('agenda.nothingFitsHelp')}
        />
      )}
    </Screen>
  );
}
