export interface CalendarEvent {
  title: string;
  startsAt: number;
  endsAt: number;
  location: string;
  note: string;
}

export interface Calendar {
  /** The system shows its question only while it would still take an answer. */
  askForAccess(): Promise<void>;
  /** Answers the event's id, or null without access or a calendar to write to. */
  add(event: CalendarEvent): Promise<string | null>;
  remove(eventId: string): Promise<void>;
}
