export interface BuildProgress {
  /** A short description, such as "Reading roads". */
  phase: string;
  /** How much of this phase is done, from 0 to 1. */
  fraction: number;
}

export type ProgressListener = (progress: BuildProgress) => void;
