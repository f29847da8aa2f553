/** The source of the current time. SQL takes the time as a parameter and never calls `now()`. */
export abstract class Clock {
  abstract getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };
