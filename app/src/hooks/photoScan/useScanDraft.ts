import type { DraftItem, LocalDate } from '@sorrel/domain';
import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import { useUser } from '../../context/SessionContext';
import type { Setting, SettingsStore } from '../../storage/SettingsStore';
import type { LogTarget } from '../../types/routes/main.type';

export type ScanDraft = LogTarget & {
  scanId: string;
  photoUri: string;
  items: DraftItem[];
};
export type SetScanDraft = Dispatch<SetStateAction<ScanDraft | null>>;

const SCAN_DRAFT: Setting<ScanDraft | null> = {
  key: 'scanDraft',
  defaultValue: null,
};

function storeDraft(settings: SettingsStore, draft: ScanDraft | null): void {
  try {
    settings.setValue(SCAN_DRAFT, draft);
  } catch (error) {
    // The draft remains usable in memory.
    console.warn('storeDraft failed', error);
  }
}

/**
 * The result that the user is checking. It is stored for as long as the screen is open,
 * so after process death the next scan for the same `date` resumes it.
 */
export function useScanDraft(
  date: LocalDate,
): [ScanDraft | null, SetScanDraft] {
  const { settings } = useUser().storage;
  const [draft, setDraft] = useState(() => {
    const storedDraft = settings.getValue(SCAN_DRAFT);
    return storedDraft?.date === date ? storedDraft : null;
  });

  useEffect(() => storeDraft(settings, draft), [settings, draft]);
  useEffect(() => () => storeDraft(settings, null), [settings]);

  return [draft, setDraft];
}
