import type { Language, Role } from '@congress/core/people';
import type { Ticket } from '@congress/core/contract/congresses';
import type { Flag } from '../columns';

export interface AccountTables {
  secrets: { name: string; value: string };
  counters: { name: string; value: number };
  quotas: { key: string; used: number; resetsAt: number };
  events: {
    seq: number;
    congressId: string | null;
    userId: string | null;
    payload: string;
    createdAt: number;
  };
  mailQueue: {
    id: string;
    recipient: string;
    subject: string;
    body: string;
    dueAt: number;
    attempts: number;
  };
  users: {
    id: string;
    email: string;
    name: string;
    role: Role;
    affiliation: string;
    bio: string;
    /** The folded name and affiliation. */
    searchText: string;
    language: Language;
    visible: Flag;
    photoId: string | null;
    createdAt: number;
  };
  signInCodes: { hash: string; expiresAt: number };
  refreshTokens: {
    hash: string;
    parentHash: string | null;
    familyId: string;
    userId: string;
    expiresAt: number;
  };
  congresses: {
    id: string;
    name: string;
    startDate: string;
    endDate: string;
    timezone: string;
    programmeVersion: number;
    /** JSON: the current parts. */
    manifest: string;
    createdAt: number;
  };
  /** A ticket is the membership: it gives the role. */
  tickets: {
    id: string;
    congressId: string;
    email: string;
    userId: string | null;
    type: string;
    role: Role;
    code: string;
    status: Ticket['status'];
    boothPinId: string | null;
    createdAt: number;
  };
  files: {
    id: string;
    /** Null for a profile photo. */
    congressId: string | null;
    mime: string;
    sizeBytes: number;
    width: number | null;
    height: number | null;
    createdAt: number;
  };
}
