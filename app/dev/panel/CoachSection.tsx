import type { ReactNode } from 'react';
import { devApi } from '../preview/devServer';
import { PanelSelect } from './controls';

export function CoachSection(): ReactNode {
  return (
    <section>
      <h2>Coach</h2>
      <PanelSelect
        label="Model answer"
        values={['valid', 'invalid', 'slow', 'failing']}
        onChange={behavior => devApi.put('/coach', { behavior })}
      />
    </section>
  );
}
