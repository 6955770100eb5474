import type { Trial } from '@/domain/records';

import type { DraftGeneration } from '../draftGeneration';
import { getTrialsDocumentName } from '../keys';
import { createValueError } from './backupError';

export function assertUniqueIds(trials: readonly Trial[]): void {
  const ids = new Set<string>();
  for (const { id } of trials) {
    if (ids.has(id)) throw createValueError('duplicateId', 'trials', id);
    ids.add(id);
  }
}

/** Groups trials that arrive in any order by session, and appends them to a draft's documents. */
export class TrialBuffer {
  private readonly trialsBySessionId = new Map<string, Trial[]>();

  constructor(private readonly draft: DraftGeneration) {}

  addTrial(trial: Trial): void {
    const trials = this.trialsBySessionId.get(trial.sessionId);
    if (trials) trials.push(trial);
    else this.trialsBySessionId.set(trial.sessionId, [trial]);
  }

  async flushTrials(afterDocument: () => Promise<void>): Promise<void> {
    for (const [sessionId, addedTrials] of this.trialsBySessionId) {
      const name = getTrialsDocumentName(sessionId);
      const writtenTrials = JSON.parse((await this.draft.readText(name)) ?? '[]') as Trial[];
      const trials = writtenTrials.concat(addedTrials);
      assertUniqueIds(trials);
      trials.sort((first, second) => first.index - second.index);
      await this.draft.writeText(name, JSON.stringify(trials));
      await afterDocument();
    }
    this.trialsBySessionId.clear();
  }
}
