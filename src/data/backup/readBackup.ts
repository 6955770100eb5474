import type { PickedFile } from '@/services/files';

import type { DraftGeneration } from '../draftGeneration';
import { BackupError } from './backupError';
import { BackupValidator, type Backup } from './backupValidator';
import { JsonStream } from './jsonStream';
import type { ProgressReporter } from './progress';
import { TrialBuffer } from './trialBuffer';

const MAX_FILE_BYTES = 1024 ** 3;
const CHUNK_BYTES = 32 * 1024;
/** Bounds the trials in memory. A larger value means fewer rewrites when sessions interleave. */
const FLUSH_INTERVAL_BYTES = 1024 * 1024;

function readChunk(file: PickedFile): Promise<Uint8Array> {
  return file.readBytes(CHUNK_BYTES).catch(() => {
    throw new BackupError({ code: 'unreadableFile' });
  });
}

/** Validates `file` in one pass and writes its trials to `draft`. Rejects with the first problem. */
export async function readBackup(
  file: PickedFile,
  draft: DraftGeneration,
  timeZone: string,
  reportProgress: ProgressReporter,
): Promise<Backup> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new BackupError({ code: 'fileTooLarge' });
  const stream = new JsonStream();
  const trialBuffer = new TrialBuffer(draft);
  const validator = new BackupValidator(timeZone, (trial) => trialBuffer.addTrial(trial));
  let offsetBytes = 0;
  let flushedOffsetBytes = 0;
  const reportOffset = () => reportProgress(offsetBytes / file.sizeBytes);

  for (let chunk = await readChunk(file); chunk.length > 0; chunk = await readChunk(file)) {
    for (const entry of stream.parseChunk(chunk)) validator.addEntry(entry);
    offsetBytes += chunk.length;
    if (offsetBytes - flushedOffsetBytes >= FLUSH_INTERVAL_BYTES) {
      await trialBuffer.flushTrials(reportOffset);
      flushedOffsetBytes = offsetBytes;
    }
    await reportOffset();
  }
  stream.assertComplete();
  const backup = validator.buildBackup();
  await trialBuffer.flushTrials(reportOffset);
  return backup;
}
