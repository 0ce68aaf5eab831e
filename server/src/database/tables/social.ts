import type { Language } from '@congress/core/people';
import type { MeetingStatus } from '@congress/core/social/meetings';
import type { Flag } from '../columns';

export interface SocialTables {
  connections: {
    congressId: string;
    fromId: string;
    toId: string;
    status: 'pending' | 'accepted' | 'declined';
  };
  blocks: { userId: string; personId: string };
  /** A side is null once its account is deleted. */
  meetings: {
    id: string;
    congressId: string;
    hostId: string | null;
    guestId: string | null;
    startsAt: number;
    endsAt: number;
    location: string;
    note: string;
    status: MeetingStatus;
    changedBy: 'host' | 'guest';
  };
  conversations: { id: string; congressId: string; lastSeq: number };
  /** A conversation has one row for each member, with `personId` the other one. */
  conversationMembers: {
    conversationId: string;
    congressId: string;
    userId: string;
    personId: string | null;
    readUpTo: number;
  };
  messages: {
    id: string;
    conversationId: string;
    seq: number;
    senderId: string;
    clientId: string;
    body: string;
    sentAt: number;
  };
  announcements: {
    id: string;
    congressId: string;
    title: string;
    body: string;
    pinned: Flag;
    push: Flag;
    publishedAt: number;
  };
  pushDevices: {
    installationId: string;
    userId: string;
    platform: 'ios' | 'android' | 'web';
    language: Language;
    registeredAt: number;
  };
}
