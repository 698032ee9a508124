export interface BuildProgress {
  /** A short description, such as "Reading roads". */
  phase: string;
  /** How much of this phase is done, from 0 to 1. */
  fraction: number;
}

export type ProgressListener = (progress: BuildProgress) => void;

/** Remembers the current phase, so that the steps within it report only their fraction. */
export class ProgressReporter {
  private phase = '';

  constructor(private readonly listener: ProgressListener) {}

  startPhase(phase: string, fraction = 0): void {
    this.phase = phase;
    this.reportFraction(fraction);
  }

  reportFraction(fraction: number): void {
    this.listener({ phase: this.phase, fraction });
  }
}
