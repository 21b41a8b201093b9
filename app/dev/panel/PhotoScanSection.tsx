import { type ReactNode, useEffect, useState } from 'react';
import { devApi } from '../preview/devServer';
import type { StandIns } from '../standIns/createStandIns';
import { PanelCheckbox, PanelSelect } from './controls';

const DELAYS_SECONDS = [2, 0, 10, 30] as const;
const RESULTS = ['meal', 'lowConfidence', 'noFood', 'failure'] as const;

export function PhotoScanSection({
  photoPicker,
}: Pick<StandIns, 'photoPicker'>): ReactNode {
  const [delaySeconds, setDelaySeconds] = useState<number>(DELAYS_SECONDS[0]);
  const [result, setResult] = useState<string>(RESULTS[0]);

  useEffect(() => {
    void devApi.put('/recognizer', { delayMs: delaySeconds * 1000, result });
  }, [delaySeconds, result]);

  return (
    <section>
      <h2>Photo scan</h2>
      <PanelCheckbox
        label="Camera denied"
        onChange={isDenied =>
          Object.assign(photoPicker, { isCameraAllowed: !isDenied })
        }
      />
      <PanelSelect
        label="Recognition delay (s)"
        values={DELAYS_SECONDS}
        onChange={setDelaySeconds}
      />
      <PanelSelect
        label="Recognition result"
        values={RESULTS}
        onChange={setResult}
      />
    </section>
  );
}
