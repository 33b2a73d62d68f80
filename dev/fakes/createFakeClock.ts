export type FakeClock = {
  getCurrentTime: () => Date;
  /** The clock keeps running from `time`. */
  setCurrentTime: (time: Date | string) => void;
  advanceTime: (durationMs: number) => void;
};

/** The system clock with an adjustable offset, for the app and for the server. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setCurrentTime: (time) => {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceTime: (durationMs) => {
      offsetMs += durationMs;
    },
  };
}
