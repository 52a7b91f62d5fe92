import * as v from 'valibot';

import { CURRENCIES, isCurrencyCode } from '@/lib/money/currencies';
import { getMaxAmountMinorUnits } from '@/lib/money/parseAmount';
import { getMimeEssence } from '@/lib/text/getMimeEssence';
import { DOCUMENT_TYPES } from '@/lib/types/document';
import { EXPENSE_CATEGORIES, REPAYMENT_SOURCES } from '@/lib/types/expense';
import type { PromptKey } from '@/lib/types/plan';
import { QUOTE_ITEM_STATUSES, QUOTE_KINDS } from '@/lib/types/quote';
import { tailoringAnswersSchema } from '@/lib/types/tailoring';
import { PHASES } from '@/lib/types/task';
import { VENDOR_TYPES } from '@/lib/types/vendor';

const MAX_AMOUNT_MINOR_UNITS = Math.max(
  ...CURRENCIES.map(({ code }) => getMaxAmountMinorUnits(code)),
);

function isInstant(text: string): boolean {
  return /^\d{4}-/.test(text) && new Date(text).toJSON() === text;
}

export const instantSchema = v.pipe(v.string(), v.check(isInstant));

const dateSchema = v.pipe(
  v.string(),
  v.check((date) => isInstant(`${date}T00:00:00.000Z`)),
);
const idSchema = v.pipe(v.string(), v.nonEmpty());
const nullableTextSchema = v.nullable(v.string());
const integerSchema = v.pipe(v.number(), v.safeInteger());
const priceSchema = v.pipe(integerSchema, v.minValue(0), v.maxValue(MAX_AMOUNT_MINOR_UNITS));
const amountSchema = v.pipe(priceSchema, v.minValue(1));
const timestampEntries = { createdAt: instantSchema, updatedAt: instantSchema };

const planSchema = v.object({
  name: v.string(),
  deceasedName: nullableTextSchema,
  dateOfDeath: v.nullable(dateSchema),
  serviceDate: v.nullable(dateSchema),
  planningAhead: v.boolean(),
  budgetMinorUnits: v.nullable(amountSchema),
  currency: v.pipe(v.string(), v.check(isCurrencyCode)),
  createdAt: instantSchema,
});

const taskSchema = v.object({
  id: idSchema,
  templateKey: nullableTextSchema,
  title: v.string(),
  notes: nullableTextSchema,
  phase: v.picklist(PHASES),
  position: integerSchema,
  dueDate: v.nullable(dateSchema),
  dueAt: v.nullable(instantSchema),
  isDueSetByUser: v.boolean(),
  isEdited: v.boolean(),
  assigneeId: v.nullable(idSchema),
  done: v.boolean(),
  doneAt: v.nullable(instantSchema),
  updatedAt: instantSchema,
});

const vendorSchema = v.object({
  id: idSchema,
  name: v.string(),
  type: v.picklist(VENDOR_TYPES),
  contactPerson: nullableTextSchema,
  phone: nullableTextSchema,
  website: v.nullable(v.pipe(v.string(), v.regex(/^https?:\/\//))),
  address: nullableTextSchema,
  notes: nullableTextSchema,
  preferred: v.boolean(),
  ...timestampEntries,
});

const quoteSchema = v.object({
  id: idSchema,
  vendorId: idSchema,
  kind: v.picklist(QUOTE_KINDS),
  packagePriceMinorUnits: v.nullable(priceSchema),
  requiresCasket: v.boolean(),
  notes: nullableTextSchema,
  chosenTotalMinorUnits: v.nullable(priceSchema),
  ...timestampEntries,
});

const quoteItemSchema = v.object({
  id: idSchema,
  quoteId: idSchema,
  itemKey: nullableTextSchema,
  customLabel: nullableTextSchema,
  status: v.picklist(QUOTE_ITEM_STATUSES),
  amountMinorUnits: v.nullable(priceSchema),
  includedInKey: nullableTextSchema,
  position: integerSchema,
});

const expenseSchema = v.object({
  id: idSchema,
  amountMinorUnits: amountSchema,
  category: v.picklist(EXPENSE_CATEGORIES),
  payee: nullableTextSchema,
  vendorId: v.nullable(idSchema),
  quoteId: v.nullable(idSchema),
  date: dateSchema,
  note: nullableTextSchema,
  receiptPath: nullableTextSchema,
  ...timestampEntries,
});

const paymentSchema = v.object({
  id: idSchema,
  expenseId: idSchema,
  personId: v.nullable(idSchema),
  amountMinorUnits: amountSchema,
  date: dateSchema,
  createdAt: instantSchema,
});

const repaymentSchema = v.object({
  id: idSchema,
  personId: idSchema,
  amountMinorUnits: amountSchema,
  source: v.picklist(REPAYMENT_SOURCES),
  date: dateSchema,
  createdAt: instantSchema,
});

const documentSchema = v.object({
  id: idSchema,
  title: v.string(),
  type: v.picklist(DOCUMENT_TYPES),
  localPath: v.string(),
  thumbnailPath: nullableTextSchema,
  mimeType: v.pipe(
    v.string(),
    v.check((mimeType) => getMimeEssence(mimeType) === mimeType),
  ),
  sizeBytes: v.pipe(integerSchema, v.minValue(0)),
  notes: nullableTextSchema,
  tags: v.array(v.string()),
  ...timestampEntries,
});

// An unknown key is accepted, because it only fails to match a prompt.
const promptKeySchema = v.custom<PromptKey>((key) => typeof key === 'string');

export const planRecordsSchema = v.object({
  plan: planSchema,
  people: v.array(v.object({ id: idSchema, name: v.string() })),
  tasks: v.array(taskSchema),
  vendors: v.array(vendorSchema),
  quotes: v.array(quoteSchema),
  quoteItems: v.array(quoteItemSchema),
  expenses: v.array(expenseSchema),
  payments: v.array(paymentSchema),
  repayments: v.array(repaymentSchema),
  documents: v.array(documentSchema),
  wishes: v.array(v.object({ fieldKey: v.string(), value: v.string(), updatedAt: instantSchema })),
  tailoringAnswers: v.pipe(v.array(v.object({ answers: tailoringAnswersSchema })), v.maxLength(1)),
  deletedTemplateTasks: v.array(v.object({ templateKey: v.string() })),
  dismissedPrompts: v.array(v.object({ promptKey: promptKeySchema, dismissedAt: instantSchema })),
});

/** The rows of one plan, by table, without the plan's id. */
export type PlanRecords = v.InferOutput<typeof planRecordsSchema>;
