import type { IntegrityProblem } from '@/domain';

export type DataProblem =
  | IntegrityProblem
  | { kind: 'notLoaded' | 'invalidRecord' | 'storageFull' | 'writeFailed' | 'unreadable' };

/** A refused or failed operation on the stored data. `problem` selects the user's message. */
export class DataError extends Error {
  readonly problem: DataProblem;

  constructor(problem: DataProblem, options?: ErrorOptions) {
    super(`Data operation failed: ${problem.kind}.`, options);
    this.name = 'DataError';
    this.problem = problem;
  }
}
