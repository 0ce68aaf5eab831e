import { kindsOf, type Change } from '@congress/core/changes/changes';
import type { Language } from '@congress/core/people';
import type { Zone } from '@congress/core/programme/model';
import type {
  Reminder,
  ReminderItem,
} from '@congress/core/reminders/reminders';
import { translatorFor } from '../../../language/i18n';
import type {
  NoticeTarget,
  TimedNotice,
} from '../../services/notifications/types';
import { formatFor } from '../../utils/format';
import { timeAndPlace } from '../../utils/timeAndPlace';

const MOST_LINES = 4;

const withPlace = (text: string, place: string | null) =>
  place ? `${text}, ${place}` : text;

const targetOf = ({ kind, id, congressId }: ReminderItem): NoticeTarget =>
  kind === 'meeting'
    ? { congressId, route: 'Meetings' }
    : { congressId, route: 'Session', params: { id } };

export function reminderNotice(
  { at, items }: Reminder,
  language: Language,
): TimedNotice {
  const t = translatorFor(language);
  const [first, ...others] = items;
  const nameOf = ({ kind, title }: ReminderItem) =>
    kind === 'meeting' ? t('reminders.meeting', { name: title }) : title;
  const posterCount = items.filter(item => item.kind === 'poster').length;
  const posters = t('reminders.posters', { count: posterCount });
  const onlyPosters = first.kind === 'poster' && others.length > 0;
  const also = others
    .filter(item => item.kind !== 'poster')
    .map(item => withPlace(nameOf(item), item.place))
    .concat(posterCount > 0 && first.kind !== 'poster' ? posters : []);
  const time = formatFor(language).time(first.startsAt, first.zone);
  const scattered =
    onlyPosters && others.some(item => item.place !== first.place);
  return {
    id: `reminder-${at}`,
    at,
    kind: first.kind === 'meeting' ? 'meetings' : 'sessions',
    title: onlyPosters ? posters : nameOf(first),
    body: [
      withPlace(
        t('reminders.startsAt', { time }),
        scattered ? null : first.place,
      ),
      ...also.map(entry => t('reminders.also', { entry })),
    ].join('\n'),
    target: onlyPosters
      ? {
          congressId: first.congressId,
          route: 'Home',
          params: { tab: 'agenda' },
        }
      : targetOf(first),
  };
}

/** One sync's changes to the user's agenda, in a few lines. */
export function changesSummary(
  changes: readonly Change[],
  newConflict: boolean,
  zone: Zone,
  language: Language,
) {
  const t = translatorFor(language);
  const lines = changes.slice(0, MOST_LINES).map(change => {
    const { before, after } = change;
    const [kind = 'moved'] = kindsOf(change);
    const title = (after ?? before)?.title;
    return t('changes.line', {
      kind: t(`changes.kinds.${kind}`),
      value:
        after && kind === 'moved'
          ? `${title} (${timeAndPlace(after, zone, formatFor(language))})`
          : title,
    });
  });
  const more = changes.length - lines.length;
  return {
    title: t('changes.notice'),
    body: [
      ...(newConflict ? [t('changes.newConflict')] : []),
      ...lines,
      ...(more > 0 ? [t('changes.more', { more })] : []),
    ].join('\n'),
  };
}
