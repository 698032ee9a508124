/** The relay's time source. It is a class so that it also serves as the injection token. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
