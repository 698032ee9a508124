export interface BuildProgress {
  /** A short description, such as "Reading roads". */
  phase: string;
  /** How much of this phase is done, from 0 to 1. It never decreases within a phase. */
  fraction: number;
}

export type ProgressListener = (progress: BuildProgress) => void;

/** A loop with cheap iterations reports only one in this many. */
const ITERATIONS_PER_REPORT = 1024;

/** Remembers the current phase, so that the steps within it report only their fraction. */
export class ProgressReporter {
  private phase = '';
  private fraction = 0;

  constructor(private readonly listener: ProgressListener = () => {}) {}

  startPhase(phase: string): void {
    this.phase = phase;
    this.fraction = 0;
    this.reportFraction(0);
  }

  /** A phase that writes a large section and then its small index stays at 1 during the index. */
  reportFraction(fraction: number): void {
    this.fraction = Math.max(this.fraction, fraction);
    this.listener({ phase: this.phase, fraction: this.fraction });
  }

  reportIteration(index: number, iterationCount: number): void {
    if (index % ITERATIONS_PER_REPORT === 0) this.reportFraction(index / iterationCount);
  }
}
