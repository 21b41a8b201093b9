import type { EnergyTotals, HealthRecord } from '@sorrel/domain';
import { sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

type EnergyRecord = Pick<
  HealthRecord,
  | 'id'
  | 'dataOrigin'
  | 'clientRecordId'
  | 'zoneOffsetSeconds'
  | 'startMs'
  | 'endMs'
> & { type: 'activeEnergy' | 'totalEnergy'; kcal: number };

export type FakeRecord = (HealthRecord | EnergyRecord) & {
  clientRecordVersion?: number;
};

type WithOptionalId<Item> = Item extends unknown
  ? Omit<Item, 'id'> & { id?: string }
  : never;
export type FakeRecordInput = WithOptionalId<FakeRecord>;

type Change = { type: FakeRecord['type']; id: string; isDeletion: boolean };

/** Energy records are only ever aggregated. */
export function isReadable(
  record: FakeRecord | undefined,
): record is HealthRecord {
  return (
    record !== undefined &&
    record.type !== 'activeEnergy' &&
    record.type !== 'totalEnergy'
  );
}

/** The records of all apps on one phone, with their change log. */
export class FakeHealthDatastore {
  recordsById: Record<string, FakeRecord> = {};
  changeLog: Change[] = [];

  /** Sorted by start time. */
  listRecords(type: FakeRecord['type']): FakeRecord[] {
    return Object.values(this.recordsById)
      .filter(record => record.type === type)
      .sort((first, second) => first.startMs - second.startMs);
  }

  /** Updates the record with the same `id` or `clientRecordId`, unless that has a higher version. Returns the id. */
  upsertRecord(input: FakeRecordInput): string {
    const previous = input.id
      ? this.recordsById[input.id]
      : this.findClientRecord(input);
    const id = previous?.id ?? input.id ?? createUuid();
    if (
      (input.clientRecordVersion ?? 0) >= (previous?.clientRecordVersion ?? 0)
    ) {
      this.recordsById[id] = { ...input, id };
      this.changeLog.push({ type: input.type, id, isDeletion: false });
    }
    return id;
  }

  deleteRecord(id: string): void {
    const record = this.recordsById[id];
    if (!record) {
      throw new Error(`no record has id ${id}`);
    }
    delete this.recordsById[id];
    this.changeLog.push({ type: record.type, id, isDeletion: true });
  }

  findClientRecord({
    type,
    dataOrigin,
    clientRecordId,
  }: Pick<FakeRecord, 'type' | 'dataOrigin' | 'clientRecordId'>):
    FakeRecord | undefined {
    if (clientRecordId === null) {
      return undefined;
    }
    return Object.values(this.recordsById).find(
      record =>
        record.clientRecordId === clientRecordId &&
        record.type === type &&
        record.dataOrigin === dataOrigin,
    );
  }

  /** A record that lies partly in the interval counts in proportion. */
  aggregateEnergy(
    startMs: number,
    endMs: number,
    dataOrigin: string,
  ): EnergyTotals {
    const getOverlapRatio = (record: FakeRecord): number =>
      (Math.min(endMs, record.endMs) - Math.max(startMs, record.startMs)) /
      (record.endMs - record.startMs);
    const sumKcal = (type: EnergyRecord['type']): number | null => {
      const records = Object.values(this.recordsById).filter(
        (record): record is EnergyRecord =>
          record.type === type &&
          record.dataOrigin === dataOrigin &&
          getOverlapRatio(record) > 0,
      );
      return records.length > 0
        ? sumBy(records, record => record.kcal * getOverlapRatio(record))
        : null;
    };
    return {
      activeKcal: sumKcal('activeEnergy'),
      totalKcal: sumKcal('totalEnergy'),
    };
  }
}
