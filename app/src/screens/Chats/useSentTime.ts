import { calendarDayOf } from '@congress/core/time/zone';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { useFormat } from '../../shared/utils/useFormat';
import { useMinute } from '../../shared/utils/useMinute';

/** Words a message's time in the congress zone. Today's needs no day, and `brief` gives an older one no time. */
export function useSentTime({ brief = false } = {}) {
  const format = useFormat();
  const now = useMinute();
  const zone = useAppSelector(selectProgramme)?.zone;
  return (sentAt: number) => {
    if (!zone) {
      return '';
    }
    const day = calendarDayOf(sentAt, zone);
    if (day === calendarDayOf(now, zone)) {
      return format.time(sentAt, zone);
    }
    return brief ? format.day(day) : format.dayAndTime(sentAt, zone);
  };
}
