import type { IntegrityProblem } from '@/domain';

export type DataProblem =
  | IntegrityProblem
  | { kind: 'notLoaded' | 'invalidRecord' | 'storageFull' | 'writeFailed' | 'unreadable' }
  /** The only problem after which the data has changed: it is erased, but a deletion failed. */
  | { kind: 'eraseIncomplete' };

/** A refused or failed operation on the stored data. `problem` selects the user's message. */
export class DataError extends Error {
  readonly problem: DataProblem;

  constructor(problem: DataProblem, options?: ErrorOptions) {
    super(`Data operation failed: ${problem.kind}.`, options);
    this.name = 'DataError';
    this.problem = problem;
  }
}

/** Settles as `operation` does, but wraps an error that is not a `DataError` in `problem`. */
export async function wrapFailure<T>(operation: Promise<T>, problem: DataProblem): Promise<T> {
  try {
    return await operation;
  } catch (cause) {
    throw cause instanceof DataError ? cause : new DataError(problem, { cause });
  }
}
