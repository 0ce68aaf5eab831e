import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { activeFilterCount } from '@congress/core/programme/filters';
import { todayOf } from '@congress/core/programme/phase';
import type { Programme } from '@congress/core/programme/programme';
import { FilterIcon, GridIcon, ListIcon } from '../../assets/icons';
import { DayChips } from '../../components/DayChips';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { ZoneHint } from '../../components/ZoneHint';
import { useAfterPaint } from '../../shared/utils/useAfterPaint';
import { spacing } from '../../styles/spacing';
import { ActiveFilters } from './ActiveFilters';
import { FilterSheet } from './FilterSheet';
import { Findings } from './Findings';
import { useFinding } from './useFinding';

// A change of day or filter has no time to spare for redrawing these.
const Tool = memo(IconButton);
const Field = memo(SearchField);

/** The search field, days and filters, above what they select. */
export function Finder({ programme }: { programme: Programme }) {
  const { t } = useTranslation();
  const finding = useFinding(programme);
  const { found, filters, isSearching, setDay } = finding;
  const [isChoosing, setChoosing] = useState(false);
  const [wantsGrid, setWantsGrid] = useState(false);
  const switchView = useCallback(() => setWantsGrid(was => !was), []);
  const choose = useCallback(() => setChoosing(true), []);
  const searchAllDays = useCallback(() => setDay(null), [setDay]);
  const hasRooms = useMemo(
    () => programme.sessions.some(session => session.roomId),
    [programme],
  );
  // The sheet covers the list, so its own tick is painted first.
  const foundEarlier = useAfterPaint(isChoosing ? found : null);
  const shown = (isChoosing && foundEarlier) || found;
  const today = todayOf(programme, finding.now);
  const first = found.sessions[0] ?? programme.sessions[0];

  return (
    <View style={styles.fill}>
      <View style={styles.tools}>
        <Field
          testID="programme-search"
          label={t('programme.search')}
          value={finding.query}
          onChangeText={finding.setQuery}
          style={styles.fill}
        />
        {hasRooms && !isSearching && (
          <Tool
            testID="programme-view"
            icon={wantsGrid ? ListIcon : GridIcon}
            label={t(wantsGrid ? 'programme.asList' : 'programme.asGrid')}
            onPress={switchView}
          />
        )}
        <Tool
          testID="filters"
          icon={FilterIcon}
          color={activeFilterCount(filters) > 0 ? 'link' : 'text'}
          label={t('filters.title')}
          onPress={choose}
        />
      </View>
      <DayChips
        days={programme.days}
        today={today}
        selected={found.day}
        onSelect={setDay}
        onSelectAll={isSearching ? searchAllDays : undefined}
      />
      <ActiveFilters
        programme={programme}
        filters={shown.filters}
        onChange={finding.setFilters}
      />
      {first && <ZoneHint at={first.startsAt} zone={programme.zone} />}
      <Findings
        found={shown}
        asGrid={hasRooms && wantsGrid}
        now={shown.day === today ? finding.now : null}
        onFilter={finding.setFilters}
      />
      {isChoosing && (
        <FilterSheet
          entries={finding.unfiltered}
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
