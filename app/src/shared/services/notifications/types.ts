import type { Held } from '@congress/core/reminders/reminders';

/** Each kind has a switch in Settings and a channel on Android. */
export const NOTICE_KINDS = [
  'sessions',
  'meetings',
  'chat',
  'announcements',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** The screen that a tap opens, once its congress is open. */
export interface NoticeTarget {
  congressId: string;
  route: string;
  params?: Record<string, string>;
}

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  kind: NoticeKind;
  title: string;
  body: string;
  target: NoticeTarget;
}

export interface TimedNotice extends Notice {
  at: number;
}

export interface NotificationStatus {
  permission: 'granted' | 'denied' | 'unasked' | 'unsupported';
  timing: 'exact' | 'inexact' | 'whileOpen';
  /** Android lets the user block the sessions' channel alone. */
  sessionsBlocked?: boolean;
}

export interface Notifications {
  status(): Promise<NotificationStatus>;
  requestPermission(): Promise<void>;
  /** Opens the system's screen for allowing notifications, or exact alarms. */
  openSettings(screen: 'notifications' | 'alarms'): Promise<void>;
  /** Names the kinds in the system's settings. Call it before showing or scheduling. */
  nameKinds(names: Record<NoticeKind, string>): Promise<void>;
  show(notice: Notice): Promise<void>;
  scheduled(): Promise<Held<TimedNotice>[]>;
  schedule(notice: TimedNotice): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes all that is scheduled or on show. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(listener: (target: NoticeTarget) => void): () => void;
}
