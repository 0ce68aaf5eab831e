import type { ServerEvent } from '@congress/core/contract/events';

export interface PushChannel {
  platform: 'ios' | 'android' | 'web';
  /** This installation's token. */
  register(): Promise<string>;
  onMessage(listener: (event: ServerEvent) => void): void;
}

/** With no vendor, what the socket hears is handed to `deliver`. */
export interface LocalPushChannel extends PushChannel {
  deliver(event: ServerEvent): void;
}
