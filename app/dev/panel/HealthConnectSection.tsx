import {
  HEALTH_TOGGLES,
  type HealthToggle,
  OWN_DATA_ORIGIN,
} from '@sorrel/domain';
import { difference } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { listPermissions } from '../../src/healthConnect/healthPermissions';
import type { StandIns } from '../standIns/createStandIns';
import {
  buildLoggedFood,
  buildScaleWeight,
  buildWatchEnergy,
  buildWatchRun,
} from '../standIns/healthConnect/sampleRecords';
import { PanelCheckbox, PanelSelect } from './controls';

type Props = Pick<StandIns, 'clock' | 'healthConnect'>;

const AVAILABILITIES = ['available', 'updateRequired', 'unavailable'] as const;
const LATENCIES_MS = [0, 1000, 5000];
const SAMPLES = [
  { label: 'Weight', builders: [buildScaleWeight] },
  { label: 'Run', builders: [buildWatchRun, buildWatchEnergy] },
  { label: 'Food', builders: [buildLoggedFood] },
];

function RecordControls({
  clock,
  healthConnect: { datastore },
}: Props): ReactNode {
  const [summary, setSummary] = useState('');

  function showRecordCounts(): void {
    const records = Object.values(datastore.recordsById);
    const ownCount = records.filter(
      record => record.dataOrigin === OWN_DATA_ORIGIN,
    ).length;
    setSummary(
      `${ownCount} from Sorrel, ${records.length - ownCount} from other apps`,
    );
  }

  function addSample({ builders }: (typeof SAMPLES)[number]): void {
    const nowMs = clock.getNowMs();
    builders.forEach(buildRecord => datastore.upsertRecord(buildRecord(nowMs)));
    showRecordCounts();
  }

  return (
    <>
      <p>Add a record from another app, then press Sync now:</p>
      {SAMPLES.map(sample => (
        <button key={sample.label} onClick={() => addSample(sample)}>
          {sample.label}
        </button>
      ))}
      <button onClick={showRecordCounts}>Count records</button>
      {summary && <p>{summary}</p>}
    </>
  );
}

export function HealthConnectSection({
  clock,
  healthConnect,
}: Props): ReactNode {
  function setDenied(toggle: HealthToggle, isDenied: boolean): void {
    const permissions = listPermissions(toggle);
    if (isDenied) {
      healthConnect.denyPermissions(permissions);
    } else {
      Object.assign(healthConnect, {
        deniedPermissions: difference(
          healthConnect.deniedPermissions,
          permissions,
        ),
      });
    }
  }

  return (
    <section>
      <h2>Health Connect</h2>
      <PanelSelect
        label="Availability"
        values={AVAILABILITIES}
        onChange={availability =>
          Object.assign(healthConnect, { availability })
        }
      />
      <PanelSelect
        label="Latency (ms)"
        values={LATENCIES_MS}
        onChange={latencyMs => Object.assign(healthConnect, { latencyMs })}
      />
      <PanelCheckbox
        label="Reachable"
        isInitiallyChecked
        onChange={isReachable => Object.assign(healthConnect, { isReachable })}
      />
      {HEALTH_TOGGLES.map(toggle => {
        const label = `Deny: ${toggle.direction} ${toggle.dataType}`;
        return (
          <PanelCheckbox
            key={label}
            label={label}
            onChange={isDenied => setDenied(toggle, isDenied)}
          />
        );
      })}
      <RecordControls clock={clock} healthConnect={healthConnect} />
    </section>
  );
}
