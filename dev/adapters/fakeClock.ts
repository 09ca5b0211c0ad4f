import type {Clock} from '../../src/adapters/clock/Clock';

interface FakeClock extends Clock {
  /** Moves the time forward and runs the timers that become due, in order. */
  advanceTime(durationMs: number): void;
  /** Sets the wall clock, as a user does in the settings. Timers are unaffected. */
  setTime(time: number): void;
}

interface Timer {
  callback: () => void;
  dueElapsedMs: number;
}

export function createFakeClock(initialTime: number): FakeClock {
  const timers = new Set<Timer>();
  let time = initialTime;
  let elapsedMs = 0;
  return {
    getTime: () => time,
    startTimer(callback, delayMs) {
      const timer = {callback, dueElapsedMs: elapsedMs + delayMs};
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advanceTime(durationMs) {
      time += durationMs;
      elapsedMs += durationMs;
      const dueTimers = Array.from(timers)
        .filter(timer => timer.dueElapsedMs <= elapsedMs)
        .sort((first, second) => first.dueElapsedMs - second.dueElapsedMs);
      for (const timer of dueTimers) {
        // An earlier callback may have cancelled this timer.
        if (timers.delete(timer)) {
          timer.callback();
        }
      }
    },
    setTime(value) {
      time = value;
    },
  };
}
