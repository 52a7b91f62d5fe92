import type { PlanSection } from '@/lib/exports/planSections';
import type { PrintContext } from '@/lib/exports/renderPrintDocument';
import { renderStatementCsv } from '@/lib/exports/renderStatementCsv';
import { renderStatementHtml } from '@/lib/exports/renderStatementHtml';
import { PDF_TYPE } from '@/lib/files/fileTypes';
import { readLedger } from '@/storage/readLedger';

import { shareNamedCopy, type TitledFile } from '../files/shareNamedCopy';
import type { ServiceContext } from '../ServiceContext';
import { createPlanHtml } from './createPlanHtml';
import { getPrintContext } from './getPrintContext';
import { loadStatementReceipts, type ReceiptLoadOptions } from './loadStatementReceipts';

/** Shares a named copy of `file` unless `signal` has aborted, then deletes `file`. */
async function shareTemporaryFile(
  context: ServiceContext,
  file: TitledFile,
  signal?: AbortSignal,
): Promise<void> {
  try {
    if (!signal?.aborted) await shareNamedCopy(context, file);
  } finally {
    await context.platform.files.deleteFile(file.uri);
  }
}

function getStatementTitle({ plan, today }: PrintContext): string {
  return `Funeral expenses ${today} - ${plan.name}`;
}

export async function sharePlanPdf(
  context: ServiceContext,
  planId: string,
  { sections, signal }: { sections: readonly PlanSection[]; signal?: AbortSignal },
): Promise<void> {
  const { plan, today } = getPrintContext(context, planId);
  const title = `${plan.name} ${today}`;
  const uri = await context.platform.printing.renderPdf(createPlanHtml(context, planId, sections));
  await shareTemporaryFile(context, { title, uri, mimeType: PDF_TYPE.mimeType }, signal);
}

export async function shareStatementPdf(
  context: ServiceContext,
  planId: string,
  options: ReceiptLoadOptions & { includesReceipts: boolean },
): Promise<void> {
  const { database, platform } = context;
  const printContext = getPrintContext(context, planId);
  const ledger = readLedger(database, planId);
  const receipts = options.includesReceipts
    ? await loadStatementReceipts(platform, ledger, options)
    : [];
  if (options.signal?.aborted) return;

  const title = getStatementTitle(printContext);
  const uri = await platform.printing.renderPdf(
    renderStatementHtml(printContext, ledger, receipts),
  );
  await shareTemporaryFile(context, { title, uri, mimeType: PDF_TYPE.mimeType }, options.signal);
}

export async function shareStatementCsv(context: ServiceContext, planId: string): Promise<void> {
  const { files, generateId, locale } = context.platform;
  const printContext = getPrintContext(context, planId);
  const csvText = renderStatementCsv(readLedger(context.database, planId), {
    currency: printContext.plan.currency,
    decimalSeparator: locale.decimalSeparator,
  });

  const title = getStatementTitle(printContext);
  const uri = files.getCacheUri(`exports/${generateId()}.csv`);
  await files.writeText(uri, csvText);
  await shareTemporaryFile(context, { title, uri, mimeType: 'text/csv' });
}
