import type { RecordWrite } from '@sorrel/domain';
import { partition } from 'es-toolkit';
import type { UserStorage } from './openStorage';
import { runInTransaction } from './runInTransaction';

/**
 * Stores a program and its sessions, all or none. The sessions are generated
 * writes, so they never replace a workout that was logged on another phone.
 */
export function writeProgramRecords(
  { database, records }: UserStorage,
  writes: readonly RecordWrite[],
): void {
  const [programWrites, sessionWrites] = partition(
    writes,
    write => write.type === 'program',
  );
  runInTransaction(database, () => {
    records.writeGeneratedRecords(sessionWrites);
    records.writeRecords(programWrites);
  });
}
