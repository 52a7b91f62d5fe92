import { useAtomValue } from 'jotai';
import { useEffect, useRef, useState } from 'react';

import { planIdAtom } from '@/atoms/plan';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import type { PlanSection } from '@/lib/exports/planSections';
import {
  sharePlanPdf,
  shareStatementCsv,
  shareStatementPdf,
} from '@/services/exports/shareExports';

type Exports = {
  isExporting: boolean;
  /** The fraction of the statement's receipts that are loaded, or null when none are loading. */
  receiptFraction: number | null;
  exportPlan(sections: readonly PlanSection[]): Promise<void>;
  exportStatementPdf(options: { includesReceipts: boolean }): Promise<void>;
  exportStatementCsv(): Promise<void>;
};

/** Runs one export of the active plan at a time. Closing the screen cancels a PDF in progress. */
export function useExports(): Exports {
  const context = useServiceContext();
  const planId = useAtomValue(planIdAtom);
  const controllerRef = useRef<AbortController>(null);

  const [isExporting, setIsExporting] = useState(false);
  const [receiptFraction, setReceiptFraction] = useState<number | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runExport = useAction(
    'The file could not be made',
    async (shareFile: (signal: AbortSignal) => Promise<void>) => {
      controllerRef.current = new AbortController();
      setIsExporting(true);
      try {
        await shareFile(controllerRef.current.signal);
      } finally {
        setIsExporting(false);
        setReceiptFraction(null);
      }
    },
  );

  return {
    isExporting,
    receiptFraction,
    exportPlan: (sections) =>
      runExport((signal) => sharePlanPdf(context, planId, { sections, signal })),
    exportStatementPdf: (options) =>
      runExport((signal) =>
        shareStatementPdf(context, planId, { ...options, signal, onProgress: setReceiptFraction }),
      ),
    exportStatementCsv: () => runExport(() => shareStatementCsv(context, planId)),
  };
}
