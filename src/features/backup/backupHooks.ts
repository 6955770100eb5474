import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/state/AppProvider';
import type { ExportState } from '@/state/exportStore';
import type { ImportState } from '@/state/importStore';

export function useExport<Selection>(selector: (state: ExportState) => Selection): Selection {
  return useStore(useRuntime().exportStore, selector);
}

export function useImport<Selection>(selector: (state: ImportState) => Selection): Selection {
  return useStore(useRuntime().importStore, selector);
}

/** Replace, Merge and Delete all remove the documents that an export reads, so they wait for it. */
export function useIsExporting(): boolean {
  return useExport((state) => state.phase.name === 'running');
}

/** Returns a function that opens the picker. An export's notice would seem to be about the file. */
export function useImportStart(): () => void {
  const resetExport = useExport((state) => state.resetExport);
  const startImport = useImport((state) => state.startImport);
  return () => {
    resetExport();
    void startImport();
  };
}

/** Returns a function that aborts any transfer and clears its outcome. */
export function useTransferReset(): () => void {
  const resetExport = useExport((state) => state.resetExport);
  const resetImport = useImport((state) => state.resetImport);
  return useCallback(() => {
    resetExport();
    resetImport();
  }, [resetExport, resetImport]);
}
