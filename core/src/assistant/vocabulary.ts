import type { SessionType } from '../programme/model';

// Patterns for folded text in English, French, German and Spanish. Each matches whole words.

export const TYPE_WORDS: Record<SessionType, string> = {
  plenary:
    '(?:plenar|plenier|keynote|magistral|hauptvortr)\\w*(?: lectures?)?|plenum',
  symposium: 'symposi\\w*|simposios?',
  oral: 'oral(?:e|s|es)?(?: abstracts?)?|oraux|kurzvortr\\w*|freie vortrage',
  poster: 'e?poster(?!ior)\\w*|affiches?|cartel(?:es)?',
  workshop: 'workshops?|ateliers?|taller(?:es)?|hands on',
};

/** From Sunday, as `getUTCDay` counts. */
export const WEEKDAYS = [
  'sunday|dimanche|sonntag|domingo',
  'monday|lundi|montag|lunes',
  'tuesday|mardi|dienstag|martes',
  'wednesday|mercredi|mittwoch|miercoles',
  'thursday|jeudi|donnerstag|jueves',
  'friday|vendredi|freitag|viernes',
  'saturday|samedi|samstag|sabado',
];

export const MONTHS = [
  'january|janvier|januar|enero',
  'february|fevrier|februar|febrero',
  'march|mars|marz|marzo',
  'april|avril|abril',
  'may|mai|mayo',
  'june|juin|juni|junio',
  'july|juillet|juli|julio',
  'august|aout|agosto',
  'september|septembre|septiembre',
  'october|octobre|oktober|octubre',
  'november|novembre|noviembre',
  'december|decembre|dezember|diciembre',
];

export const DAY_WORD = 'day|jour|journee|tag|kongresstag|dia|jornada';

/** Cardinals and ordinals from one. */
export const NUMBER_WORDS = [
  'one|eins|uno|first|premiere?|erste\\w?|primer[oa]?',
  'two|deux|zwei|dos|second|deuxieme|zweite\\w?|segund[oa]',
  'three|trois|drei|tres|third|troisieme|dritte\\w?|tercer[oa]?',
  'four|quatre|vier|cuatro|fourth|quatrieme|vierte\\w?|cuart[oa]',
  'five|cinq|funf|cinco|fifth|cinquieme|funfte\\w?|quint[oa]',
];
export const LAST = 'last|final|derniere?|letzte\\w?|ultim[oa]';

/** Days from today. Read after the parts of the day, since "morgen" and "mañana" mean both. */
export const RELATIVE_DAYS: [string, number][] = [
  ['day after tomorrow|apres demain|ubermorgen|pasado manana', 2],
  ['tomorrow|demain|morgen|manana', 1],
  ['yesterday|gestern|ayer', -1],
  ['today|aujourd hui|heute|hoy', 0],
];
export const THIS_DAY =
  'tonight|(?:this|cet?|esta) (?:morning|afternoon|evening|matin|apres midi|soir|manana|tarde|noche)';

/** Each with the hours in which a session must start. */
export const DAY_PARTS: [string, number, number][] = [
  ['afternoon|apres midi|nachmittags?|tarde', 12, 18],
  [
    'morning|matin|matinee|vormittags?|morgens|fruh|(?<=heute |am |tag )morgen|(?:la|esta) manana',
    4,
    12,
  ],
  ['evening|tonight|soir|soiree|abends?|noche', 17, 28],
  ['lunch|lunchtime|noon|midi|mittags?|mediodia', 12, 14],
];
export const AFTER = 'after|from|apres|partir de|nach|ab|despues de|desde';
export const BEFORE = 'before|until|avant|vor|bis|antes de|hasta';
export const AT = 'at|around|a|vers|um|gegen';
export const BETWEEN = 'between|from|entre|de|zwischen|von';
export const NOW =
  'now|currently|at the moment|maintenant|en ce moment|en cours|actuellement|jetzt|gerade|im moment|ahora|en este momento';
export const NEXT =
  'next|soon|bientot|bald|pronto|coming up|ensuite|prochaine?s?|suivante?s?|nachste\\w?|a continuacion|proxim[oa]s?|siguientes?';

export const RECOMMEND =
  '(?:recommend|suggest|recommand|conseill|sugger|empfehl|empfiehl|recom[ie]+nd|sugier)\\w*|should i|(?:help me|me) plan|devrais je|dois je|sollte ich|soll ich|deberia|worth|lohnt';
export const OWN_AGENDA =
  '(?:my|mon|mes|mein\\w*|mis?) (?:agenda|schedule|stars|sessions?|programm?[ea]?|favou?ri\\w*|sitzungen|sesiones)|starred';
export const TITLE =
  'dr|dra|dre|doctora?|docteure?|doktor|prof|profess?ora?|professeure?|pr|mr|mrs|frau|herrn?|madame|monsieur|senora?';

/** What follows one of these is the subject, whatever came before it. */
export const ABOUT =
  'about|regarding|concerning|related to|dealing with|sur|concernant|propos de|uber|zum thema|sobre|acerca de';

export const FILLERS = new Set(
  `a about afternoon all an and any anything anywhere are at attend available be being by can chair chairing chairs
  congress conference could cover covering covers day did do does during event events find for from get give gives giving go
  going good happening happens has have hear held hello hi how i in interested interesting into is it know learn lecture
  lectures like list located looking m many me more free miss listen look again still else other my need of on or place planned please present presentation
  presentations presenting presents programme program related room running s schedule scheduled see session sessions show some
  something speak speaker speakers speaking speaks start starting starts t take takes taking talk talking talks tell thanks that the
  there these this time to today topic topics track up want was watch we what whats when where which who will with work would you
  also anybody anyone around as because been begin begins best better but catch discuss discusses discussing doing even ever
  every everything get getting got great had he heard help her here him his idea ideas if info information its just later latest
  let lot love maybe mention mentions might most mostly much must new news nice no not off one only options our out over quick
  quite re really said say she should showing so somebody someone stuff than their them then they thing things think thinking
  those three too towards try trying two understand update updates us useful very wanted wants way well were whether why wish yet your
  aller assister au aux avec c ce cet cette cherche chose combien commence communication communications conferences congres d dans
  de des du elle en est et exposes heure il ils interventions intervient j je l la le les lieu liste ma moi montre montrez n ont ou
  par parle parlent passe peux puis plait pour pouvez presente presentent prevu prevues qu quand que quel quelle quelles quelque quels qui quoi
  salle se seance seances sont sujet te theme trouver tu un une veux voir vous y
  als am anschauen ansehen auf beginnt bei bitte das dem den der des die du ein eine einen es etwas fangt finde finden findet fur gibt
  halt hat ich im ist kann kommt konnen laufen lauft los mich mir mit mochte oder programm raum saal sehen sich sie sind sitzung sitzungen
  spricht statt steht suche thema uhr um und veranstaltung veranstaltungen viele vom von vortrag vortrage wann welche welcher welches
  war waren wer wie wo zeig zeige zeigen zu zum zur
  al algo alguna algunas asistir busco charla charlas como con conferencia conferencias congreso cual cuales cuando cuantas cuantos da
  del donde el empieza esta estan este favor habla hablan hay hora las lo los mismo muestrame muestreme o para pasa pasando ponencia ponencias
  por presenta presentaciones programa puedo quien quiero sala sesion sesiones son tema tiene una ver`.split(
    /\s+/,
  ),
);

/** Titles use them, but beside a term they rarely say what is asked for. */
export const GENERAL_WORDS = new Set(
  `advances approach approaches background basics care case cases clinical current data developments different doctor evidence
  expert experts field findings first general guidance guidelines home hospital important introduction issues level management
  modern nurse overview patient patients people pharmacist point practical practice problem problems question questions recent
  relevant research results review studies study summary treating treatment working`.split(
    /\s+/,
  ),
);
