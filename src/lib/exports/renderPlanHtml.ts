import type { Attachment } from '@/lib/backup/planJson';
import { DOCUMENT_TYPE_DETAILS } from '@/lib/documents/documentTypes';
import type { Ledger } from '@/lib/expenses/ledger';
import { getBudgetStatus } from '@/lib/money/getBudgetStatus';
import type { StoredDocument } from '@/lib/types/document';
import type { Person, Plan } from '@/lib/types/plan';
import type { Task } from '@/lib/types/task';
import type { Vendor } from '@/lib/types/vendor';
import { indexVendors } from '@/lib/vendors/filterVendors';
import { VENDOR_TYPE_LABELS } from '@/lib/vendors/vendorTypes';
import type { AnsweredWishGroup } from '@/lib/wishes/getAnsweredWishGroups';

import type { HtmlValue } from './html';
import {
  renderBalanceTable,
  renderCategoryTable,
  renderExpenseTable,
  renderTotals,
} from './ledgerTables';
import { PLAN_SECTION_TITLES, PLAN_SECTIONS, type PlanSection } from './planSections';
import {
  joinDetails,
  renderDetail,
  renderLabeledRows,
  renderLines,
  renderNote,
  renderSection,
  renderSubsection,
  renderTable,
} from './printElements';
import { renderAttachmentLinks } from './renderAttachmentLinks';
import { renderChecklist } from './renderChecklist';
import { type PrintContext, renderPrintDocument } from './renderPrintDocument';

type PrintablePlan = PrintContext & {
  wishGroups: AnsweredWishGroup[];
  tasks: Task[];
  people: Person[];
  vendors: Vendor[];
  ledger: Ledger;
  documents: StoredDocument[];
  /** Empty except in a backup. */
  attachments: Attachment[];
};

function renderWishes({ wishGroups }: PrintablePlan): HtmlValue {
  if (wishGroups.length === 0) return renderNote('No wishes have been recorded.');
  return wishGroups.map(({ title, answers }) =>
    renderSubsection(
      title,
      renderLabeledRows(answers.map(({ label, text }) => ({ label, value: renderLines(text) }))),
    ),
  );
}

function renderTasks({ tasks, people, languageTag }: PrintablePlan): HtmlValue {
  if (tasks.length === 0) return renderNote('The checklist has no tasks.');
  return renderChecklist(tasks, people, languageTag);
}

function renderContactDetails({
  contactPerson,
  phone,
  address,
  website,
  notes,
}: Vendor): HtmlValue {
  const lines = [contactPerson, phone, address, website].filter((text) => text !== null);
  return [lines.map(renderLines), renderDetail(notes)];
}

function renderContacts({ vendors }: PrintablePlan): HtmlValue {
  if (vendors.length === 0) return renderNote('No contacts have been added.');
  return renderLabeledRows(
    indexVendors(vendors).map(({ vendor }) => ({
      label: [
        vendor.name,
        renderDetail(
          joinDetails([VENDOR_TYPE_LABELS[vendor.type], vendor.preferred ? 'Preferred' : null]),
        ),
      ],
      value: renderContactDetails(vendor),
    })),
  );
}

function getBudgetTotals(
  { budgetMinorUnits }: Plan,
  ledger: Ledger,
): { label: string; amountMinorUnits: number }[] {
  if (budgetMinorUnits === null) return [];
  const status = getBudgetStatus(ledger.totalMinorUnits, budgetMinorUnits);
  return [
    { label: 'Budget', amountMinorUnits: budgetMinorUnits },
    status.level === 'over'
      ? { label: 'Over budget by', amountMinorUnits: status.overMinorUnits }
      : { label: 'Left in the budget', amountMinorUnits: status.remainingMinorUnits },
  ];
}

function renderBudget({ plan, ledger, languageTag }: PrintablePlan): HtmlValue {
  const options = { currency: plan.currency, languageTag };
  const totals = renderTotals(ledger, options, getBudgetTotals(plan, ledger));
  if (ledger.entries.length === 0) {
    return plan.budgetMinorUnits === null
      ? renderNote('No budget or expenses have been recorded.')
      : totals;
  }
  return [
    totals,
    renderSubsection('Totals by category', renderCategoryTable(ledger, options)),
    renderSubsection('Expenses', renderExpenseTable(ledger, options)),
    ledger.balances.length > 0
      ? renderSubsection('Who paid', renderBalanceTable(ledger, options))
      : null,
  ];
}

function renderDocuments({ documents }: PrintablePlan): HtmlValue {
  if (documents.length === 0) return renderNote('No documents have been added.');
  return renderTable(
    [
      { heading: 'Document', kind: 'text' },
      { heading: 'Type', kind: 'short' },
    ],
    documents.map((document) => [
      [document.title, renderDetail(joinDetails(document.tags)), renderDetail(document.notes)],
      DOCUMENT_TYPE_DETAILS[document.type].label,
    ]),
  );
}

const SECTION_RENDERERS: Record<PlanSection, (printablePlan: PrintablePlan) => HtmlValue> = {
  wishes: renderWishes,
  checklist: renderTasks,
  contacts: renderContacts,
  budget: renderBudget,
  documents: renderDocuments,
};

/** Returns the chosen `sections`, in print order, as a self-contained HTML document. */
export function renderPlanHtml(
  printablePlan: PrintablePlan,
  sections: readonly PlanSection[],
): string {
  return renderPrintDocument(printablePlan, {
    title: printablePlan.plan.name,
    subtitle: 'Funeral plan',
    typeSize: 'large',
    content: [
      PLAN_SECTIONS.filter((section) => sections.includes(section)).map((section) =>
        renderSection(PLAN_SECTION_TITLES[section], SECTION_RENDERERS[section](printablePlan)),
      ),
      renderAttachmentLinks(printablePlan.attachments),
    ],
  });
}
