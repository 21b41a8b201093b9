import type { CsvExportName } from '@sorrel/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDependencies } from '../../context/AppContext';
import { useApi, useUser } from '../../context/SessionContext';
import { getCsvExport, getJsonExport } from '../../services/dataExport.service';
import type { SharedFile } from '../../types/sharing.type';
import { useToday } from '../useClock';

export type ExportName = CsvExportName | 'all';

/** Syncs, downloads one export and opens the share sheet. Unmounting cancels the download. */
export function useDataExport(): UseMutationResult<void, Error, ExportName> {
  const api = useApi();
  const { syncEngine } = useUser();
  const { sharing } = useDependencies();
  const today = useToday();
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function downloadFile(
    name: ExportName,
    signal: AbortSignal,
  ): Promise<SharedFile> {
    if (name === 'all') {
      return {
        name: `sorrel-${today}.json`,
        mimeType: 'application/json',
        text: await getJsonExport(api, signal),
      };
    }
    return {
      name: `sorrel-${name}-${today}.csv`,
      mimeType: 'text/csv',
      text: await getCsvExport(api, name, signal),
    };
  }

  return useMutation({
    async mutationFn(name) {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      await syncEngine.syncNow();
      await sharing.shareFile(await downloadFile(name, signal));
    },
  });
}
