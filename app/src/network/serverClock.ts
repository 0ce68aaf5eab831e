import type { ClockReading } from '@congress/core/stars/merge';

export type { ClockReading };
export type ServerClock = ReturnType<typeof createServerClock>;

/** The device's clock, corrected by the server's last known time. */
export function createServerClock(deviceNow: () => number) {
  let reading: ClockReading = { serverTime: 0, offset: 0 };
  return {
    now: () => deviceNow() + reading.offset,
    reading: () => reading,
    learn(serverTime: number) {
      reading = { serverTime, offset: serverTime - deviceNow() };
    },
    restore(stored: ClockReading) {
      if (reading.serverTime === 0) {
        reading = stored;
      }
    },
  };
}
