/** Writes 90 days of sample training, ending today, as a backup that the app can import. */
import { mkdirSync, writeFileSync } from 'node:fs';

import { SCHEMA_VERSION } from '@/data/backup/format';
import { createDefaultSettings } from '@/domain/records';
import { formatTimestamp, getLocalDate } from '@/domain/timestamp';

import { createSampleSessions, createSampleTrials } from './sampleHistory';

const OUTPUT_PATH = 'dist/sample-backup.json';

const exportedAt = formatTimestamp(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
const sessions = createSampleSessions({
  lastDate: getLocalDate(exportedAt),
  dayCount: 90,
  lapseShare: 0.1,
});
const backup = {
  schemaVersion: SCHEMA_VERSION,
  exportedAt,
  settings: createDefaultSettings('en'),
  sessions,
  // Few trials, so that the history fits a browser's 5 MB of local storage.
  trials: sessions.flatMap((session) => createSampleTrials(session, 10)),
  dayLogs: [],
  medalAwards: [],
};

mkdirSync('dist', { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(backup));
console.log(`Wrote ${sessions.length} sessions to ${OUTPUT_PATH}`);
