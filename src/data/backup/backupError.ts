export type ProblemCode =
  | 'fileTooLarge'
  | 'unreadableFile'
  | 'emptyFile'
  | 'notJson'
  | 'truncated'
  | 'missingVersion'
  | 'newerVersion'
  | 'missingField'
  | 'wrongType'
  | 'invalidValue'
  | 'duplicateId'
  | 'duplicateField'
  | 'unknownDrill'
  | 'unknownMedal'
  | 'orphanTrial'
  | 'recordTooLarge'
  | 'documentTooLarge'
  | 'unreadableLocalData'
  | 'storageFailure';

/** The cause of a refused or failed import. Each code has a message in the dictionaries. */
export interface BackupProblem {
  code: ProblemCode;
  /** The location of the cause, such as `sessions[3].level`. */
  path?: string;
  /** The offending value as abbreviated JSON. */
  value?: string;
}

const MAX_VALUE_LENGTH = 48;

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`import failed: ${JSON.stringify(problem)}`);
  }
}

export function createValueError(code: ProblemCode, path: string, value: unknown): BackupError {
  // JSON.stringify writes Infinity, the result of parsing 1e999, as null.
  const text = typeof value === 'number' ? String(value) : (JSON.stringify(value) ?? '');
  const suffix = text.length > MAX_VALUE_LENGTH ? '…' : '';
  return new BackupError({ code, path, value: text.slice(0, MAX_VALUE_LENGTH) + suffix });
}
