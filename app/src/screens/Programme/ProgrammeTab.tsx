import GridIcon from 'lucide-react-native/icons/layout-grid';
import ListIcon from 'lucide-react-native/icons/list';
import FilterIcon from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  activeFilterCount,
  NO_FILTERS,
} from '@congress/core/programme/filters';
import { todayOf } from '@congress/core/programme/phase';
import type { Programme } from '@congress/core/programme/programme';
import { CalendarIcon, SearchIcon } from '../../assets/icons';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Loading } from '../../components/Loading';
import { SearchField } from '../../components/SearchField';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { syncNow } from '../../shared/redux/sync';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';
import { ActiveFilters } from './ActiveFilters';
import { DayGrid } from './DayGrid';
import { DayList } from './DayList';
import { FilterSheet } from './FilterSheet';
import { ResultList } from './ResultList';
import { useFinding } from './useFinding';
import { ZoneHint } from './ZoneHint';

export default function ProgrammeTab() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const programme = useAppSelector(selectProgramme);
  if (!programme) {
    return <Loading />;
  }
  return programme.sessions.length > 0 ? (
    <Finder key={programme.venue.congress.id} programme={programme} />
  ) : (
    <EmptyState
      icon={CalendarIcon}
      title={t('programme.empty')}
      message={t('programme.emptyHelp')}
      action={{
        label: t('programme.refresh'),
        onPress: () => dispatch(syncNow()),
      }}
    />
  );
}

function Finder({ programme }: { programme: Programme }) {
  const { t } = useTranslation();
  const format = useFormat();
  const finding = useFinding(programme);
  const { day, now, filters, isSearching, results, sessions } = finding;
  const [choosing, setChoosing] = useState(false);
  const [wantsGrid, setWantsGrid] = useState(false);
  const offersGrid = !isSearching && programme.sessions.some(one => one.roomId);
  const isFiltered = activeFilterCount(filters) > 0;
  const today = todayOf(programme, now);
  const first = sessions[0] ?? programme.sessions[0];

  function body() {
    if (isSearching && !results) {
      return <Loading />;
    }
    const found = results ? Object.values(results) : [sessions];
    if (found.every(group => group.length === 0)) {
      const clear = {
        label: t('filters.clear'),
        onPress: () => finding.setFilters(NO_FILTERS),
      };
      return (
        <EmptyState
          icon={SearchIcon}
          title={t('programme.nothing')}
          message={t('programme.nothingHelp')}
          action={isFiltered ? clear : undefined}
        />
      );
    }
    // Another day or filter starts a list afresh; a star or a sync leaves it where it is.
    const key = day + JSON.stringify(filters);
    if (results) {
      return <ResultList key={key} results={results} query={finding.query} />;
    }
    const shown = { programme, sessions, now: day === today ? now : null };
    // Between other days than today, the list keeps its rows and refills them, which is quicker.
    return offersGrid && wantsGrid ? (
      <DayGrid key={key} {...shown} />
    ) : (
      <DayList key={key} day={day} {...shown} />
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.tools}>
        <SearchField
          testID="programme-search"
          label={t('programme.search')}
          value={finding.query}
          onChangeText={finding.setQuery}
          style={styles.fill}
        />
        {offersGrid && (
          <IconButton
            testID="programme-view"
            icon={wantsGrid ? ListIcon : GridIcon}
            label={t(wantsGrid ? 'programme.asList' : 'programme.asGrid')}
            onPress={() => setWantsGrid(!wantsGrid)}
          />
        )}
        <IconButton
          testID="filters"
          icon={FilterIcon}
          color={isFiltered ? 'link' : 'text'}
          label={t('filters.title')}
          onPress={() => setChoosing(true)}
        />
      </View>
      <ChipRow>
        {isSearching && (
          <Chip
            role="radio"
            label={t('programme.allDays')}
            selected={day === null}
            onPress={() => finding.setDay(null)}
          />
        )}
        {programme.days.map(each => (
          <Chip
            key={each}
            testID="day-chip"
            role="radio"
            label={each === today ? t('programme.today') : format.day(each)}
            selected={each === day}
            onPress={() => finding.setDay(each)}
          />
        ))}
      </ChipRow>
      <ActiveFilters
        programme={programme}
        filters={filters}
        onChange={finding.setFilters}
      />
      {first && <ZoneHint at={first.startsAt} zone={programme.zone} />}
      <View style={styles.fill}>{body()}</View>
      {choosing && (
        <FilterSheet
          entries={finding.unfiltered()}
          filters={filters}
          context={finding.context}
          onChange={finding.setFilters}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
