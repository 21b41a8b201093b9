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
  SAMPLE_NAMES,
  type SampleName,
} from '../standIns/healthConnect/sampleRecords';
import { PanelCheckbox, PanelSelect } from './controls';

type Props = Pick<StandIns, 'healthConnect'>;

const AVAILABILITIES = ['available', 'updateRequired', 'unavailable'] as const;
const LATENCIES_MS = [0, 1000, 5000];

function RecordControls({ healthConnect }: Props): ReactNode {
  const [summary, setSummary] = useState('');

  function showRecordCounts(): void {
    const records = Object.values(healthConnect.datastore.recordsById);
    const ownCount = records.filter(
      record => record.dataOrigin === OWN_DATA_ORIGIN,
    ).length;
    setSummary(
      `${ownCount} from Sorrel, ${records.length - ownCount} from other apps`,
    );
  }

  function addSample(name: SampleName): void {
    healthConnect.addSample(name);
    showRecordCounts();
  }

  return (
    <>
      <p>Add a record from another app, then press Sync now:</p>
      {SAMPLE_NAMES.map(name => (
        <button key={name} onClick={() => addSample(name)}>
          Add {name}
        </button>
      ))}
      <button onClick={showRecordCounts}>Count records</button>
      {summary && <p>{summary}</p>}
    </>
  );
}

export function HealthConnectSection({ healthConnect }: Props): ReactNode {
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
      <RecordControls healthConnect={healthConnect} />
    </section>
  );
}
