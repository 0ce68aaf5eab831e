import { useTranslation } from 'react-i18next';
import type { Day, Instant, Venue } from '@congress/core/programme/model';
import { openStarts } from '@congress/core/social/meetings';
import { calendarDayOf, DAY, HOUR, wallClock } from '@congress/core/time/zone';
import { Choice } from '../../components/Choice';
import { useFormat } from '../../shared/utils/useFormat';

interface Props {
  congress: Venue['congress'];
  /** Those that have a start left. */
  days: Day[];
  now: Instant;
  value: Instant;
  onChange(start: Instant): void;
}

/** Day, hour and quarter hour. A change of one keeps the others where it can. */
export function StartChoice({ congress, days, now, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { zone } = congress;
  const day = calendarDayOf(value, zone);
  const starts = openStarts(day, congress, now);
  const past = (start: Instant, unit: number) => wallClock(start, zone) % unit;
  const hourOf = (start: Instant) => start - past(start, HOUR);
  const startsIn = (hour: Instant) =>
    starts.filter(start => hourOf(start) === hour);
  const chooseAmong = (open: Instant[], unit: number) =>
    onChange(
      open.find(start => past(start, unit) === past(value, unit)) ??
        open[0] ??
        value,
    );
  const timed = (instants: Instant[]) =>
    instants.map(each => ({ value: each, label: format.time(each, zone) }));
  return (
    <>
      <Choice<Day>
        label={t('meetings.day')}
        value={day}
        options={days.map(each => ({ value: each, label: format.day(each) }))}
        onChange={chosen => chooseAmong(openStarts(chosen, congress, now), DAY)}
      />
      <Choice<Instant>
        label={t('meetings.hour')}
        value={hourOf(value)}
        options={timed([...new Set(starts.map(hourOf))])}
        onChange={hour => chooseAmong(startsIn(hour), HOUR)}
      />
      <Choice<Instant>
        label={t('meetings.time', { zone: zone.name })}
        value={value}
        options={timed(startsIn(hourOf(value)))}
        onChange={onChange}
      />
    </>
  );
}
