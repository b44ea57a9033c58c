/** Moves the fake clock to `localTime`, such as "2026-10-06T07:30", in `timeZone`. */
export function setClock(localTime: string, timeZone = "America/New_York") {
  globalThis.setTimeZone(timeZone);
  jest.setSystemTime(new Date(localTime));
}

/** Every test starts at lunchtime on Saturday, 10 October 2026, in New York. */
export const TODAY = "2026-10-10";

export function resetClock() {
  jest.useFakeTimers();
  setClock(`${TODAY}T12:30`);
}
