import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  activeFilterCount,
  NO_FILTERS,
  type Filters,
} from '@congress/core/programme/filters';
import type { Instant } from '@congress/core/programme/model';
import { SearchIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { spacing } from '../../styles/spacing';
import { DayGrid } from './DayGrid';
import { DayList } from './DayList';
import { ResultList } from './ResultList';
import type { Found } from './useFinding';

interface Props {
  found: Found;
  asGrid: boolean;
  /** Null unless the day is today. */
  now: Instant | null;
  onFilter(filters: Filters): void;
}

/** What was found: a day as a list or a grid, search results, or why there is nothing. */
export const Findings = memo(function Body({
  found,
  asGrid,
  now,
  onFilter,
}: Props) {
  const { t } = useTranslation();
  const { programme, day, visit, filters, query, sessions, results } = found;
  if (query && !results) {
    return <Loading />;
  }
  const caveat = found.lacksAbstracts && t('programme.indexing');
  const groups = results ? Object.values(results) : [sessions];
  if (groups.every(group => group.length === 0)) {
    const clear = {
      label: t('filters.clear'),
      onPress: () => onFilter(NO_FILTERS),
    };
    return (
      <EmptyState
        icon={SearchIcon}
        title={t('programme.nothing')}
        message={caveat || t('programme.nothingHelp')}
        action={activeFilterCount(filters) > 0 ? clear : undefined}
      />
    );
  }
  // Another day or filter starts a list afresh; a star or a sync leaves it where it is.
  const view = JSON.stringify([visit, day, filters]);
  if (results) {
    return (
      <>
        {caveat && (
          <AppText size={12} color="secondary" style={styles.caveat}>
            {caveat}
          </AppText>
        )}
        <ResultList view={view} results={results} query={query} />
      </>
    );
  }
  const shown = { programme, sessions, now };
  return asGrid ? (
    <DayGrid key={view} {...shown} />
  ) : (
    <DayList view={view} {...shown} />
  );
});

const styles = StyleSheet.create({
  caveat: { paddingHorizontal: spacing.lg },
});
