import { type ReactNode, useEffect, useState } from 'react';
import { devApi } from '../preview/devServer';
import { PanelSelect } from './controls';

const BEHAVIORS = ['valid', 'invalid', 'slow', 'failing'] as const;

export function CoachSection(): ReactNode {
  const [behavior, setBehavior] = useState<string>(BEHAVIORS[0]);

  // Also runs on mount, because the dev server keeps the behavior across page loads.
  useEffect(() => {
    void devApi.put('/coach', { behavior });
  }, [behavior]);

  return (
    <section>
      <h2>Coach</h2>
      <PanelSelect
        label="Model answer"
        values={BEHAVIORS}
        onChange={setBehavior}
      />
    </section>
  );
}
