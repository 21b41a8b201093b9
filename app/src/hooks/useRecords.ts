import type { RecordType } from '@sorrel/domain';
import { useCallback } from 'react';
import { useUser } from '../context/SessionContext';
import type { UserStorage } from '../storage/openStorage';
import type { ListOptions, StoredRecord } from '../storage/RecordStore';
import type { Subscribe } from '../types/device.type';
import { useExternalValue } from './useExternalValue';

/** Runs the memoized `readValue` now and whenever a record of one of `types` changes. */
export function useStorageQuery<Value>(
  types: readonly RecordType[],
  readValue: (storage: UserStorage) => Value,
): Value {
  const { storage } = useUser();
  const typeList = types.join();
  const subscribe = useCallback<Subscribe>(
    listener =>
      storage.records.changes.subscribe(change => {
        if (typeList.split(',').some(type => change.types.has(type))) {
          listener();
        }
      }),
    [storage, typeList],
  );
  return useExternalValue(
    subscribe,
    useCallback(() => readValue(storage), [readValue, storage]),
    storage.records.getChangeCount,
  );
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): StoredRecord<Type> | null {
  return useStorageQuery(
    [type],
    useCallback(
      ({ records }) => (id ? records.getRecord(type, id) : null),
      [type, id],
    ),
  );
}

export function useRecords<Type extends RecordType>(
  type: Type,
  options: ListOptions<Type> = {},
): StoredRecord<Type>[] {
  // Compared as JSON so that callers can pass an object literal.
  const optionsJson = JSON.stringify(options);
  return useStorageQuery(
    [type],
    useCallback(
      ({ records }) => records.listRecords(type, JSON.parse(optionsJson)),
      [type, optionsJson],
    ),
  );
}
