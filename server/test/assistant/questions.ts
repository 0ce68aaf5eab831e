// Model-written questions with model-labelled answers. Each answer is a rule over the
// exported programme, and shares no code with the assistant.

export interface Row {
  /** From 1. */
  day: number;
  /** Hours on the congress's clocks. */
  start: number;
  end: number;
  type: string;
  label: string;
  code: string;
  room: string;
  track: string;
  /** The session's and its talks', one a line. */
  titles: string;
  people: string;
}
export type Question = [text: string, isAnswer: (row: Row) => boolean];

export const NOTHING = () => false;
const about = (words: RegExp) => (row: Row) => words.test(row.titles);
const by = (name: RegExp) => (row: Row) => name.test(row.people);
const onAt = (day: number, hour: number) => (row: Row) =>
  row.day === day && row.start <= hour && hour < row.end;

/** Asked on the first day, Tuesday 6 April, at 11:20. */
export const DEMO: Question[] = [
  ['plenaries on day 2', r => r.type === 'plenary' && r.day === 2],
  ["what's on now?", onAt(1, 11.33)],
  ['What is next?', r => r.day === 1 && r.start === 11.5],
  ['where is Dr Weiß speaking?', by(/Weiß/)],
  ['When does Sanne Smit talk?', by(/Sanne Smit/)],
  [
    'symposia tomorrow morning',
    r => r.type === 'symposium' && r.day === 2 && r.start < 12,
  ],
  ['What is in Hall B on Thursday?', r => r.room === 'Hall B' && r.day === 3],
  ['anything at 2:30 pm today?', onAt(1, 14.5)],
  ['cardiology sessions', r => r.track === 'Cardiology'],
  ['Are there any talks about septic shock?', about(/septic shock/i)],
  ['posters on the last day', r => r.type === 'poster' && r.day === 3],
  ['debates', r => r.label === 'Debate'],
  [
    'symposia after 3pm on April 7th',
    r => r.type === 'symposium' && r.day === 2 && r.start >= 15,
  ],
  ['when is SY013?', r => r.code === 'SY013'],
  ['workshops on astrology', NOTHING],
  ['plenaries on day 9', NOTHING],
  ['plénières du deuxième jour', r => r.type === 'plenary' && r.day === 2],
  ['Que se passe-t-il maintenant ?', onAt(1, 11.33)],
  ['Où parle le Dr Lefèvre ?', by(/Lefèvre/)],
  [
    'Quels ateliers ont lieu demain ?',
    r => r.type === 'workshop' && r.day === 2,
  ],
  [
    "Qu'y a-t-il en salle 101 cet après-midi ?",
    r => r.room === 'Room 101' && r.day === 1 && r.start >= 12,
  ],
  ['sessions de neurologie', r => r.track === 'Neurology'],
  ['jeudi à 9h15', onAt(3, 9.25)],
  ['Y a-t-il des exposés sur Alzheimer ?', about(/Alzheimer/)],
  ['les posters du 7 avril', r => r.type === 'poster' && r.day === 2],
  [
    'symposiums mercredi entre 14h et 16h',
    r => r.type === 'symposium' && r.day === 2 && r.start >= 14 && r.start < 16,
  ],
  ['sessions sur le jardinage', NOTHING],
  ['Plenarsitzungen an Tag 2', r => r.type === 'plenary' && r.day === 2],
  ['Was läuft gerade?', onAt(1, 11.33)],
  ['Wo spricht Frau Prof. Schroeder?', by(/Schröder/)],
  [
    'Welche Workshops gibt es morgen?',
    r => r.type === 'workshop' && r.day === 2,
  ],
  [
    'Was war heute Morgen in Saal A?',
    r => r.room === 'Hall A' && r.day === 1 && r.start < 12,
  ],
  ['Was gibt es morgen früh?', r => r.day === 2 && r.start < 12],
  ['Onkologie am Mittwoch', r => r.track === 'Oncology' && r.day === 2],
  ['Was läuft übermorgen um 14:30 Uhr?', onAt(3, 14.5)],
  ['Vorträge zum Thema Asthma', about(/asthma/i)],
  [
    'Symposien am Donnerstagvormittag',
    r => r.type === 'symposium' && r.day === 3 && r.start < 12,
  ],
  ['Keynote am 8. April', r => r.type === 'plenary' && r.day === 3],
  ['plenarias del día 2', r => r.type === 'plenary' && r.day === 2],
  ['¿Qué hay ahora mismo?', onAt(1, 11.33)],
  ['¿Dónde habla la doctora Sánchez?', by(/Sánchez/)],
  ['¿Qué hay mañana por la mañana?', r => r.day === 2 && r.start < 12],
  [
    'talleres de esta mañana',
    r => r.type === 'workshop' && r.day === 1 && r.start < 12,
  ],
  ['sesiones orales pasado mañana', r => r.type === 'oral' && r.day === 3],
  [
    '¿Qué hay el martes a las 16:00 en la sala 103?',
    r => r.room === 'Room 103' && onAt(1, 16)(r),
  ],
  ['sesiones de nefrología', r => r.track === 'Nephrology'],
  ['charlas sobre bronquiolitis', about(/bronchiolitis/i)],
  ['pósteres del primer día', r => r.type === 'poster' && r.day === 1],
  ['¿Dónde habla el Dr. Inexistente?', NOTHING],
  // Looser wording.
  [
    "I'm free Wednesday afternoon, what's happening?",
    r => r.day === 2 && r.start >= 12,
  ],
  [
    'Who is giving the keynote today?',
    r => r.type === 'plenary' && r.day === 1,
  ],
  ['Is Professor Haddad chairing anything?', by(/Haddad/)],
  ['Anything new in multiple myeloma?', about(/multiple myeloma/i)],
  [
    "What's on in the Auditorium on the 8th?",
    r => r.room === 'Auditorium' && r.day === 3,
  ],
  [
    'Did I miss any workshops this morning?',
    r => r.type === 'workshop' && r.day === 1 && r.start < 12,
  ],
  [
    'À quelle heure est la prochaine plénière ?',
    r => r.type === 'plenary' && r.day === 2,
  ],
  ["J'aimerais écouter Yuki Park", by(/Yuki Park/)],
  ['Que puis-je voir demain avant 10h ?', r => r.day === 2 && r.start < 10],
  ['Quelque chose sur la maladie de Parkinson ?', about(/Parkinson/)],
  [
    'Ich interessiere mich für Gastroenterologie',
    r => r.track === 'Gastroenterology',
  ],
  [
    'Wo finde ich die Postersession am dritten Tag?',
    r => r.type === 'poster' && r.day === 3,
  ],
  ['Was steht heute ab 17 Uhr an?', r => r.day === 1 && r.start >= 17],
  ['Hält Herr Bergqvist einen Vortrag?', by(/Bergqvist/)],
  [
    '¿A qué hora es la plenaria de mañana?',
    r => r.type === 'plenary' && r.day === 2,
  ],
  ['Me interesa la obesidad', about(/obesity/i)],
  [
    '¿Qué simposios hay el jueves por la tarde?',
    r => r.type === 'symposium' && r.day === 3 && r.start >= 12,
  ],
  ['Quisiera escuchar a Nuria Martín', by(/Nuria Martín/)],
  [
    'Could you tell me where the oral sessions are this afternoon?',
    r => r.type === 'oral' && r.day === 1 && r.start >= 12,
  ],
  ['I work on insomnia, anything for me?', about(/insomnia/i)],
  ['What time does Omar Çelik go on stage?', by(/Omar Çelik/)],
  [
    'Which room is the last keynote in?',
    r => r.type === 'plenary' && r.day === 3,
  ],
  [
    'Je suis libre jeudi matin, que propose le congrès ?',
    r => r.day === 3 && r.start < 12,
  ],
  ['Où trouver les sessions de pédiatrie ?', r => r.track === 'Paediatrics'],
  ['On parle de tafamidis quelque part ?', about(/tafamidis/i)],
  [
    'Ich habe morgen Nachmittag Zeit, was wird geboten?',
    r => r.day === 2 && r.start >= 12,
  ],
  ['Wann tritt Tunde Tesfaye auf?', by(/Tunde Tesfaye/)],
  ['Gibt es Neues zu Finerenon?', about(/finerenone/i)],
  [
    'Llego el jueves, ¿a qué plenarias llego?',
    r => r.type === 'plenary' && r.day === 3,
  ],
  ['¿Alguien presenta algo de mieloma?', about(/myeloma/i)],
];

/** Asked on the second day, Saturday 12 April, at 09:00. */
export const ECCMID: Question[] = [
  ['keynotes tomorrow', r => r.type === 'plenary' && r.day === 3],
  ['where is Dr Birgand speaking?', by(/\bBirgand\b/i)],
  ['point me towards the measles talks', about(/measles/i)],
  ['is anybody showing results for cefepime', about(/cefepime/i)],
  [
    'my boss wants me to go to something on endocarditis',
    about(/endocarditis/i),
  ],
  ['Quisiera saber cuándo habla la doctora Presterl', by(/Presterl/i)],
  ['Is there anything on dengue?', about(/dengue/i)],
  ['cefiderocol on Monday', r => r.day === 4 && about(/cefiderocol/i)(r)],
  [
    'Meet-the-Expert sessions on Sunday',
    r => r.day === 3 && /^meet.the.expert/i.test(r.label),
  ],
  ['Qu’est-ce qui se passe en ce moment ?', onAt(2, 9)],
  ['exposés sur la tuberculose', about(/tuberculosis/i)],
  ['Quand intervient Camilla Rodrigues ?', by(/Camilla Rodrigues/i)],
  ['Was gibt es heute über Malaria?', r => r.day === 2 && about(/malaria/i)(r)],
  ['Wann ist EW001?', r => r.code === 'EW001'],
  ['Poster am Sonntag', r => r.type === 'poster' && r.day === 3],
  ['¿Hay algo sobre Candida auris?', about(/^(?=.*candida)(?=.*auris)/im)],
  ['¿Qué hay el viernes a las 9?', onAt(1, 9)],
  ['sesiones sobre sífilis', about(/syphilis/i)],
];

/** Asked on the first day, Monday 10 July, at 10:00. */
export const MIDL: Question[] = [
  ['posters tomorrow', r => r.type === 'poster' && r.day === 2],
  ['papers about diffusion', about(/diffusion/i)],
  ['sessions orales mercredi', r => r.type === 'oral' && r.day === 3],
  ['Gibt es etwas zu Transformer?', about(/transformer/i)],
  ['¿Qué hay esta tarde?', r => r.day === 1 && r.start >= 12],
];
