import type {
  Attachment,
  Pin,
  SessionType,
} from '@congress/core/programme/model';
import type { Flag } from '../columns';

interface OfCongress {
  id: string;
  congressId: string;
}

interface Importable extends OfCongress {
  /** JSON: what the last import said of this row, to tell the file's changes from the console's. */
  imported: string | null;
}

interface Entry extends Importable {
  title: string;
  abstract: string | null;
  /** JSON: speakers' ids, in order. */
  speakerIds: string;
  cancelled: Flag;
  /** Rises with every change, so that two editors notice each other. */
  revision: number;
}

export interface ProgrammeTables {
  rooms: Importable & { name: string };
  speakers: Importable & {
    name: string;
    affiliation: string | null;
    bio: string | null;
    photoId: string | null;
    /** Links the entry to the account with this address. */
    email: string | null;
  };
  sessions: Entry & {
    code: string | null;
    type: SessionType;
    typeLabel: string | null;
    track: string | null;
    roomId: string | null;
    startsAt: number;
    endsAt: number;
    qrCode: string;
    chairIds: string;
  };
  talks: Entry & {
    sessionId: string;
    position: number;
    number: string | null;
    board: string | null;
    startOffset: number | null;
    endOffset: number | null;
  };
  /** `ownerId` is a session's or a talk's. */
  attachments: OfCongress & {
    ownerId: string;
    fileId: string;
    kind: Attachment['kind'];
    name: string;
  };
  levels: OfCongress & { name: string; position: number; fileId: string };
  pins: OfCongress & Omit<Pin, 'id'>;
  /** `choices` is JSON: the organizer's corrections, which later imports reuse. */
  importHabits: { congressId: string; choices: string };
  parts: {
    congressId: string;
    hash: string;
    gzipped: Buffer;
    replacedAt: number | null;
  };
  stars: {
    userId: string;
    congressId: string;
    itemId: string;
    starred: Flag;
    changedAt: number;
  };
}
