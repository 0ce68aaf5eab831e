import type { Day, Instant, Zone } from '@congress/core/programme/model';
import type { Span } from '@congress/core/programme/programme';
import { midnightUtc, MINUTE, wallClock } from '@congress/core/time/zone';

const onDevice = (instant: Instant) =>
  instant - new Date(instant).getTimezoneOffset() * MINUTE;

/** How far this device's clock is ahead of the congress's at that instant. */
export const deviceLead = (instant: Instant, zone: Zone) =>
  onDevice(instant) - wallClock(instant, zone);

function createFormat(language: string) {
  // The device's own region decides between 14:00 and 2:00 PM.
  const deviceLocale = Intl.DateTimeFormat().resolvedOptions().locale;
  const locale = deviceLocale.startsWith(language) ? deviceLocale : language;
  /** Formats a wall-clock time as if it were UTC. A programme has few distinct times, so each is kept. */
  function formatter(options: Intl.DateTimeFormatOptions) {
    const texts = new Map<number, string>();
    let format: Intl.DateTimeFormat | undefined;
    return (wall: number) => {
      format ??= new Intl.DateTimeFormat(locale, {
        ...options,
        timeZone: 'UTC',
      });
      const text = texts.get(wall) ?? format.format(wall);
      texts.set(wall, text);
      return text;
    };
  }
  const clock = formatter({
    hour: language === 'en' ? 'numeric' : '2-digit',
    minute: '2-digit',
  });
  const shortDay = formatter({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const longDay = formatter({ weekday: 'long', day: 'numeric', month: 'long' });
  const date = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
  const time = (instant: Instant, zone: Zone) =>
    clock(wallClock(instant, zone));
  const number = (value: number) => value.toLocaleString(locale);
  return {
    time,
    span: ({ startsAt, endsAt }: Span, zone: Zone) =>
      `${time(startsAt, zone)}–${time(endsAt, zone)}`,
    day: (day: Day) => shortDay(midnightUtc(day)),
    longDay: (day: Day) => longDay(midnightUtc(day)),
    date: (day: Day) => date(midnightUtc(day)),
    dayAndTime: (instant: Instant, zone: Zone) =>
      `${shortDay(wallClock(instant, zone))}, ${time(instant, zone)}`,
    deviceTime: (instant: Instant) => clock(onDevice(instant)),
    deviceDayAndTime: (instant: Instant) =>
      `${shortDay(onDevice(instant))}, ${clock(onDevice(instant))}`,
    number,
    size: (bytes: number) =>
      `${number(Math.ceil((bytes / 2 ** 20) * 10) / 10)} ${language === 'fr' ? 'Mo' : 'MB'}`,
  };
}

export type Format = ReturnType<typeof createFormat>;

const formats: Record<string, Format> = {};

export const formatFor = (language: string) =>
  (formats[language] ??= createFormat(language));
