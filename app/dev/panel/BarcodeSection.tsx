import type { ReactNode } from 'react';
import type { ScannedCode } from '../../src/types/barcodeScanner.type';
import type { StandIns } from '../standIns/createStandIns';
import { PanelCheckbox } from './controls';

const SAMPLE_CODES: (ScannedCode & { label: string })[] = [
  { label: 'Cereal', value: '2000000000015', format: 'ean-13' },
  { label: 'Drink', value: '2000000000039', format: 'ean-13' },
  { label: 'Unknown', value: '2000000009995', format: 'ean-13' },
  { label: 'QR code', value: 'https://example.com', format: 'other' },
];

export function BarcodeSection({
  barcodeScanner,
}: Pick<StandIns, 'barcodeScanner'>): ReactNode {
  return (
    <section>
      <h2>Barcode</h2>
      <PanelCheckbox
        label="Camera denied"
        onChange={isDenied => barcodeScanner.setPermission(!isDenied)}
      />
      <p>Show a code to the open scanner:</p>
      {SAMPLE_CODES.map(({ label, value, format }) => (
        <button
          key={label}
          onClick={() => barcodeScanner.scanCode(value, format)}
        >
          {label}
        </button>
      ))}
    </section>
  );
}
