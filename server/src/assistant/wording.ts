import type { Hours } from '@congress/core/assistant/readTime';
import {
  asksSomething,
  type Understanding,
} from '@congress/core/assistant/understand';
import type { Language } from '@congress/core/people';
import { midnightUtc, toIso } from '@congress/core/time/zone';

const en = {
  help: 'Ask me about the programme: a day, a time, a room, a speaker or a topic.',
  none: 'Nothing in the programme matches. Try fewer or other words.',
  find: 'Here is what I found in the programme.',
  agenda: 'Here is what you have starred.',
  recommend: 'I suggest these. They leave your starred sessions free.',
  some: (shown: number, all: number) =>
    `These are the first ${shown} of ${all}; name a day or a topic to narrow them down.`,
  lookedFor: 'I looked for:',
  ignored: 'I left out:',
  now: 'on now',
  next: 'up next',
  plenary: 'plenaries',
  symposium: 'symposia',
  oral: 'oral sessions',
  poster: 'posters',
  workshop: 'workshops',
};

const WORDING: Record<Language, typeof en> = {
  en,
  fr: {
    help: 'Interrogez-moi sur le programme : un jour, une heure, une salle, un orateur ou un sujet.',
    none: 'Rien ne correspond dans le programme. Essayez avec moins de mots ou d’autres mots.',
    find: 'Voici ce que j’ai trouvé dans le programme.',
    agenda: 'Voici vos favoris.',
    recommend:
      'Voici mes suggestions. Elles ne chevauchent pas vos sessions favorites.',
    some: (shown, all) =>
      `Ce sont les ${shown} premiers résultats sur ${all} ; précisez un jour ou un sujet.`,
    lookedFor: 'J’ai cherché :',
    ignored: 'J’ai ignoré :',
    now: 'en cours',
    next: 'à suivre',
    plenary: 'plénières',
    symposium: 'symposiums',
    oral: 'sessions orales',
    poster: 'posters',
    workshop: 'ateliers',
  },
  de: {
    help: 'Fragen Sie mich zum Programm: nach Tag, Uhrzeit, Raum, Person oder Thema.',
    none: 'Dazu passt nichts im Programm. Versuchen Sie es mit weniger oder anderen Wörtern.',
    find: 'Das habe ich im Programm gefunden.',
    agenda: 'Das haben Sie vorgemerkt.',
    recommend: 'Das schlage ich vor. Ihre vorgemerkten Sitzungen bleiben frei.',
    some: (shown, all) =>
      `Das sind die ersten ${shown} von ${all}; nennen Sie einen Tag oder ein Thema.`,
    lookedFor: 'Gesucht habe ich:',
    ignored: 'Weggelassen habe ich:',
    now: 'läuft jetzt',
    next: 'als Nächstes',
    plenary: 'Plenarsitzungen',
    symposium: 'Symposien',
    oral: 'Vortragssitzungen',
    poster: 'Poster',
    workshop: 'Workshops',
  },
  es: {
    help: 'Pregúnteme por el programa: un día, una hora, una sala, un ponente o un tema.',
    none: 'No hay nada en el programa que coincida. Pruebe con menos palabras o con otras.',
    find: 'Esto es lo que he encontrado en el programa.',
    agenda: 'Estos son sus favoritos.',
    recommend: 'Le sugiero esto. No coincide con sus sesiones favoritas.',
    some: (shown, all) =>
      `Son los primeros ${shown} de ${all}; indique un día o un tema.`,
    lookedFor: 'He buscado:',
    ignored: 'He omitido:',
    now: 'en curso',
    next: 'a continuación',
    plenary: 'plenarias',
    symposium: 'simposios',
    oral: 'sesiones orales',
    poster: 'pósteres',
    workshop: 'talleres',
  },
};

const describeHours = (hours: Hours) =>
  Object.values(hours)
    .map(time => toIso(time).slice(11, 16))
    .join('–');

/** It repeats what was understood, so that the user sees a misreading. */
export function wordAnswer(
  language: Language,
  asked: Understanding,
  shown: number,
  all: number,
) {
  const words = WORDING[language];
  if (!asksSomething(asked)) {
    return words.help;
  }
  const dates = new Intl.DateTimeFormat(language, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  const criteria = [
    asked.subject.join(' '),
    ...asked.types.map(type => words[type]),
    ...asked.names.map(({ name }) => name),
    ...(asked.days ?? []).map(day => dates.format(midnightUtc(day))),
    asked.hours && describeHours(asked.hours),
    asked.moment && words[asked.moment],
  ].filter(Boolean);
  return [
    all > 0 ? words[asked.intent] : words.none,
    shown < all && words.some(shown, all),
    criteria.length > 0 && `${words.lookedFor} ${criteria.join(' · ')}`,
    asked.ignored.length > 0 && `${words.ignored} ${asked.ignored.join(', ')}`,
  ]
    .filter(Boolean)
    .join('\n');
}
