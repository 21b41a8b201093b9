import { createEmitter } from '../helpers/emitter.helper';
import type { SqlDatabase } from '../types/device.type';

/** Declares a JSON value that stays on this phone. */
export type Setting<Value> = { key: string; defaultValue: Value };

export class SettingsStore {
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;

  constructor(private readonly database: SqlDatabase) {}

  getValue<Value>({ key, defaultValue }: Setting<Value>): Value {
    const [row] = this.database.execute<{ value: string }>(
      'SELECT value FROM settings WHERE key = ?',
      [key],
    );
    return row ? JSON.parse(row.value) : defaultValue;
  }

  setValue<Value>({ key }: Setting<Value>, value: Value): void {
    this.database.execute(
      'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)',
      [key, JSON.stringify(value)],
    );
    this.changes.emit();
  }
}
