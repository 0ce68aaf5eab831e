import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Day } from '@congress/core/programme/model';
import { WarningIcon } from '../assets/icons';
import { useFormat } from '../shared/utils/useFormat';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface Props {
  days: readonly Day[];
  today: Day | null;
  selected: Day | null;
  onSelect(day: Day): void;
  /** Adds a chip for all days, which is the selected one when no day is. */
  onSelectAll?(): void;
  clashing?: ReadonlySet<Day>;
  testID?: string;
}

const DayChip = memo(function OneDay({
  day,
  isToday,
  clashes,
  onSelect,
  ...props
}: Pick<Props, 'onSelect' | 'testID'> & {
  day: Day;
  isToday: boolean;
  clashes?: boolean;
  selected: boolean;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = isToday ? t('programme.today') : format.day(day);
  return (
    <Chip
      {...props}
      role="radio"
      label={label}
      aria-label={clashes ? `${label}, ${t('entry.clash')}` : label}
      icon={clashes ? WarningIcon : undefined}
      onPress={() => onSelect(day)}
    />
  );
});

/** One chip a day. The row opens with the selected day in view. */
export const DayChips = memo(function Days({
  days,
  today,
  selected,
  onSelect,
  onSelectAll,
  clashing,
  testID = 'day-chip',
}: Props) {
  const { t } = useTranslation();
  const row = useRef<ScrollView>(null);
  // Chips are about equally wide, so none needs measuring.
  function reveal(rowWidth: number) {
    const share = ((selected ? days.indexOf(selected) : 0) - 1.5) / days.length;
    row.current?.scrollTo({
      x: Math.max(0, share * rowWidth),
      animated: false,
    });
  }
  return (
    <ChipRow ref={row} role="radiogroup" onContentSizeChange={reveal}>
      {onSelectAll && (
        <Chip
          role="radio"
          label={t('programme.allDays')}
          selected={selected === null}
          onPress={onSelectAll}
        />
      )}
      {days.map(day => (
        <DayChip
          key={day}
          testID={testID}
          day={day}
          isToday={day === today}
          clashes={clashing?.has(day)}
          selected={day === selected}
          onSelect={onSelect}
        />
      ))}
    </ChipRow>
  );
});
