import { buildDiaryEntry } from '@sorrel/domain/test';
import fc from 'fast-check';
import { buildLoggedFood } from '../../dev/standIns/healthConnect/sampleRecords';
import { createHealthSyncPhone, getPastMs } from '../../test/healthSyncPhone';

const LATENCY_MS = 100;

/** Each operation also updates `expected`, which models the result without any sync. */
const OPERATIONS = {
  saveOwnEntry(phone, expected, { name, kcal }) {
    phone.writeRecord('diary_entry', name, buildDiaryEntry({ name, kcal }));
    expected.exportedKcal[name] = kcal;
  },
  deleteOwnEntry(phone, expected, { name }) {
    phone.writeRecord('diary_entry', name, null);
    delete expected.exportedKcal[name];
  },
  saveAtSource(phone, expected, { name, kcal }) {
    phone.datastore.upsertRecord({
      ...buildLoggedFood(getPastMs({ hours: 1 })),
      id: name,
      clientRecordId: name,
      name,
      kcal,
    });
    if (!expected.userDeletedNames.has(name)) {
      expected.importedKcal[name] = kcal;
    }
  },
  deleteAtSource(phone, expected, { name }) {
    if (name in phone.datastore.recordsById) {
      phone.datastore.deleteRecord(name);
      delete expected.importedKcal[name];
    }
  },
  deleteImport(phone, expected, { name }) {
    const entry = listImports(phone).find(candidate => candidate.name === name);
    if (entry) {
      phone.writeRecord('diary_entry', entry.id, null);
      expected.userDeletedNames.add(name);
      delete expected.importedKcal[name];
    }
  },
  setEnabled: (phone, _expected, { isOn }) => phone.engine.setEnabled(isOn),
  setReachable: (phone, _expected, { isOn }) =>
    Object.assign(phone.client, { isReachable: isOn }),
  resumeApp: phone => phone.resumeApp(),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  name: fc.constantFrom('Apple', 'Pear', 'Plum'),
  kcal: fc.integer({ min: 1, max: 900 }),
  isOn: fc.constantFrom(true, true, false),
  delayMs: fc.constantFrom(0, LATENCY_MS, 2 * LATENCY_MS, 3000),
});

function listImports(phone) {
  return phone
    .listRecords('diary_entry')
    .filter(entry => entry.origin === 'health_connect');
}

function listNamedKcal(records) {
  return records.map(({ name, kcal }) => [name, kcal]).sort();
}

it('converges after edits, deletions, outages and aborts at any point of a sync', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
    async steps => {
      const phone = await createHealthSyncPhone({
        read: ['nutrition'],
        write: ['nutrition'],
      });
      const expected = {
        exportedKcal: {},
        importedKcal: {},
        userDeletedNames: new Set(),
      };
      Object.assign(phone.client, { latencyMs: LATENCY_MS, pageSize: 2 });
      await phone.runSync();

      for (const step of steps) {
        OPERATIONS[step.operationName](phone, expected, step);
        await jest.advanceTimersByTimeAsync(step.delayMs);
      }
      phone.client.isReachable = true;
      phone.engine.setEnabled(true);
      await jest.advanceTimersByTimeAsync(60_000);

      expect(listNamedKcal(listImports(phone))).toEqual(
        Object.entries(expected.importedKcal).sort(),
      );
      expect(listNamedKcal(phone.listExports('nutrition'))).toEqual(
        Object.entries(expected.exportedKcal).sort(),
      );
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 30 });
});
