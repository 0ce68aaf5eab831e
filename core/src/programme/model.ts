export const SESSION_TYPES = [
  'plenary',
  'symposium',
  'oral',
  'poster',
  'workshop',
] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const ATTACHMENT_KINDS = ['presentation', 'poster'] as const;
export const PIN_KINDS = ['room', 'booth', 'service'] as const;

/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A calendar date, `YYYY-MM-DD`. */
export type Day = string;

export interface Attachment {
  id: string;
  fileId: string;
  kind: (typeof ATTACHMENT_KINDS)[number];
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface Session {
  id: string;
  code: string | null;
  title: string;
  type: SessionType;
  /** The organizer's own words for the type, such as "Meet-the-Expert". */
  typeLabel: string | null;
  track: string | null;
  roomId: string | null;
  startsAt: Instant;
  endsAt: Instant;
  qrCode: string;
  chairIds: string[];
  speakerIds: string[];
  attachments: Attachment[];
  cancelled: boolean;
}

export interface Talk {
  id: string;
  sessionId: string;
  position: number;
  title: string;
  number: string | null;
  board: string | null;
  speakerIds: string[];
  /** Milliseconds after the session's start, so that a talk moves with its session. */
  startOffset: number | null;
  endOffset: number | null;
  attachments: Attachment[];
  cancelled: boolean;
}

export interface Speaker {
  id: string;
  name: string;
  affiliation: string | null;
  photoId: string | null;
}

export interface Room {
  id: string;
  name: string;
}

export interface FloorLevel {
  id: string;
  name: string;
  fileId: string;
  mime: string;
  sizeBytes: number;
  width: number;
  height: number;
}

export interface Pin {
  id: string;
  levelId: string;
  label: string;
  kind: (typeof PIN_KINDS)[number];
  roomId: string | null;
  /** From 0 to 1, across and down the level's image. */
  x: number;
  y: number;
}

/** A zone's offsets from UTC in milliseconds, because Hermes can't be trusted with zones. */
export interface Zone {
  name: string;
  offset: number;
  transitions: { at: Instant; offset: number }[];
}

export interface Venue {
  congress: {
    id: string;
    name: string;
    startDate: Day;
    endDate: Day;
    zone: Zone;
  };
  rooms: Room[];
  levels: FloorLevel[];
  pins: Pin[];
}

/** Everything but the long texts. Cancelled entries stay, for those who starred them. */
export interface Outline {
  venue: Venue;
  sessions: Session[];
  talks: Talk[];
  speakers: Speaker[];
}

/** Abstracts and biographies, by the id of their session, talk or speaker. */
export type Texts = Record<string, string>;
