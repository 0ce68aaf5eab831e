import type { ColumnField } from '@congress/core/contract/imports';
import { fold } from '@congress/core/text/fold';

/** Equal for headers that differ only in case, accents, punctuation or small words. */
export const headerKey = (header: string) =>
  fold(header.replace(/\bn ?[°º]/i, 'no '))
    .replace(/\(s\)|[*:/]in(nen)?\b/g, '')
    .replace(/\b(of|the|de|del|du|des|der|la|d|l)\b/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

const words = (list: string) => list.split(/\s+/).filter(Boolean);
const plural = (list: string) =>
  words(list).flatMap(word => [`${word}s`, `${word}es`, word]);

/** "Session title", "Sitzungstitel" and "Titre de la session" alike. */
const of = (owners: string[], nouns: string[]) =>
  nouns.flatMap(noun =>
    owners.flatMap(owner => [owner + noun, `${owner}s${noun}`, noun + owner]),
  );

const SESSION = words('session seance sitzung sesion');
const EVENT = words(
  'event evenement veranstaltung evento activity activite actividad programmpunkt',
);
const TALK =
  words(`talk presentation lecture paper contribution submission proposal communication
  intervention expose vortrag beitrag ponencia comunicacion presentacion charla`);
const PAPER = [...TALK, ...words('abstract poster resume resumen')];
const CHAIR = [
  ...plural(`chair chairperson moderator convener convenor host president moderateur moderation
    presidence presidente moderador`),
  ...words(
    'chairman chairmen vorsitz vorsitzende vorsitzender moderatoren leitung',
  ),
];
const SPEAKER = [
  ...plural(`speaker presenter presentingauthor lecturer faculty orateur intervenant conferencier
    presentateur ponente orador conferenciante expositor`),
  ...words(
    'referenten referent referierende sprecher redner vortragende vortragender dozenten dozent',
  ),
  ...plural('author auteur autor person personne persona'),
  ...words('autoren personen people'),
];

const TITLE = words('title titre titel titulo intitule');
const NAME = plural('name nom nombre');
const ID = words('id guid uid uuid identifiant identificador kennung key');
const NUMBER = words(
  'code number no nr num numero nummer codigo kurzel ref reference',
);
const DATE = words('date datum fecha');
const TIME = words('time heure zeit uhrzeit hora horaire horario');
const START = words(
  'start starts begin begins beginning debut beginn anfang inicio comienzo',
);
const END = words('end ends finish fin ende final termino');
const STARTS = [
  ...of(START, TIME),
  ...START,
  ...of(START, words('at datetime dateandtime dt')),
  ...words(
    'from von desde scheduledat datetime dateandtime dateetheure datumunduhrzeit fechayhora',
  ),
  ...TIME,
  ...words('times horaires timeslot slot creneau zeitraum when'),
];
const ENDS = [
  ...of(END, TIME),
  ...END,
  ...of(END, words('at datetime dateandtime dt')),
  ...words('to until bis hasta'),
];
const DURATION = words(
  'duration length duree dauer lange duracion scheduledduration minutes',
);
const ROOM = plural(
  'room hall salle raum saal sala aula location lieu ort lugar ubicacion venue place stage',
);
const TYPE = words('type format typ art tipo formato kind');
const TRACK =
  plural(`track theme topic stream category thematique parcours categorie themenbereich
  schwerpunkt thema kategorie areatematica tematica itinerario eje tema categoria`);
const ABSTRACT = words(
  'abstract summary resume zusammenfassung kurzfassung resumen',
);
const DESCRIPTION = words('description beschreibung descripcion details');
const AFFILIATION =
  plural(`affiliation institution organization organisation company etablissement
  einrichtung zugehorigkeit afiliacion filiacion institucion organizacion`);
const EMAIL = plural(
  'email emailaddress mail courriel adresseemail emailadresse correo correoelectronico',
);
const BIO = plural('bio biography biographie biografie biografia');
const FIRST_NAME = words('firstname givenname prenom vorname');
const LAST_NAME = words(
  'lastname surname familyname nomfamille nachname apellidos apellido',
);
const own = (owners: string[], nouns: string[]) => [
  ...of(owners, nouns),
  ...nouns,
];

/**
 * In order: each rule gives a field that has no column yet the first free header it names.
 * So "Title" is the session's, unless another column is; then it is the talk's.
 */
const RULES: [ColumnField, string[]][] = [
  [
    'session',
    [
      ...of(SESSION, [...TITLE, ...NAME]),
      ...SESSION,
      ...of(EVENT, [...TITLE, ...NAME]),
    ],
  ],
  ['talk', [...of(PAPER, TITLE), ...of(TALK, NAME), ...TALK]],
  [
    'session',
    [
      ...TITLE,
      ...EVENT,
      ...words(
        'subject objet betreff asunto name topic thema tema sujet summary',
      ),
    ],
  ],
  ['talk', TITLE],
  ['code', [...of([...SESSION, ...EVENT], NUMBER), ...SESSION]],
  ['id', of([...SESSION, ...EVENT], ID)],
  ['talkId', ['talkid']],
  ['number', of(PAPER, [...NUMBER, ...ID])],
  [
    'date',
    [...own(SESSION, DATE), ...of(START, DATE), ...words('day jour tag dia')],
  ],
  ['endDate', of(END, DATE)],
  ['talkStart', of(TALK, STARTS)],
  ['talkEnd', of(TALK, ENDS)],
  ['talkDuration', of(TALK, DURATION)],
  ['start', own([...SESSION, ...EVENT], STARTS)],
  ['end', own([...SESSION, ...EVENT], ENDS)],
  ['duration', own(SESSION, DURATION)],
  ['room', [...own(SESSION, ROOM), ...of(ROOM, NAME)]],
  ['appType', ['apptype']],
  ['type', [...own([...SESSION, ...EVENT], TYPE), ...of(TALK, TYPE)]],
  ['track', own(SESSION, TRACK)],
  ['sessionAbstract', of(SESSION, [...ABSTRACT, ...DESCRIPTION])],
  ['abstract', [...own(TALK, ABSTRACT), 'abstracttext', 'abstractbody']],
  ['description', own([...TALK, ...EVENT], DESCRIPTION)],
  ['chairs', [...own(SESSION, CHAIR), ...of(CHAIR, NAME)]],
  ['chairAffiliations', of(CHAIR, AFFILIATION)],
  ['chairEmails', of(CHAIR, EMAIL)],
  ['chairBios', of(CHAIR, BIO)],
  ['sessionSpeakers', of(SESSION, SPEAKER)],
  ['firstName', own(SPEAKER, FIRST_NAME)],
  ['lastName', own(SPEAKER, LAST_NAME)],
  [
    'speakers',
    [
      ...SPEAKER.flatMap(word => [word, ...of([word], NAME)]),
      ...of(TALK, SPEAKER),
      'fullname',
      'nomcomplet',
      'nombrecompleto',
      ...NAME,
    ],
  ],
  ['affiliations', own(SPEAKER, AFFILIATION)],
  ['emails', own(SPEAKER, EMAIL)],
  ['bios', own(SPEAKER, BIO)],
  [
    'board',
    words(
      'board posterboard boardnumber boardno posterboardnumber panneau tableau posterwand stellwand tafel panel tablero',
    ),
  ],
  ['status', words('status state proposalstate statut etat estado')],
];

/** What headers that name no owner mean, once it is known whether rows are talks. */
const LATER_RULES: Record<'talks' | 'sessions', typeof RULES> = {
  talks: [
    ['code', words('code codigo')],
    ['number', NUMBER],
    ['talkId', ID],
  ],
  sessions: [
    ['code', words('code codigo kurzel ref reference')],
    ['id', ID],
  ],
};

/** Beside "Session start", a plain "Start" is the talk's. */
const TALK_TIME_RULES: typeof RULES = [
  ['talkStart', STARTS],
  ['talkEnd', ENDS],
  ['talkDuration', DURATION],
];
const SESSION_STARTS = new Set(of(SESSION, STARTS));

export type Rule = [field: ColumnField, rankOfName: Map<string, number>];

const ranked = (rules: typeof RULES) =>
  rules.map(([field, names]): Rule => [
    field,
    new Map(names.map((name, rank) => [name, rank] as const).reverse()),
  ]);

export const HEADER_RULES = {
  first: ranked(RULES),
  talks: ranked(LATER_RULES.talks),
  sessions: ranked(LATER_RULES.sessions),
  talkTimes: ranked(TALK_TIME_RULES),
  namesSessionStart: (key: string) => SESSION_STARTS.has(key),
};
