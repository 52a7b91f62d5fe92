import { randomUUID } from 'node:crypto';

import { TODAY } from './createTestPlatform';

export const PLAN_ID = 'plan-1';

const CREATED_AT = '2027-01-05T12:00:00.000Z';

let nextPosition = 0;

function createIdentity() {
  return { id: randomUUID(), planId: PLAN_ID };
}

export function createPlan(overrides = {}) {
  return {
    id: PLAN_ID,
    name: 'Plan for Dad',
    deceasedName: null,
    dateOfDeath: null,
    serviceDate: null,
    planningAhead: false,
    budgetMinorUnits: null,
    currency: 'USD',
    lastBackupAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createPerson(overrides = {}) {
  return { ...createIdentity(), name: 'Maria', ...overrides };
}

export function createTask(overrides = {}) {
  return {
    ...createIdentity(),
    templateKey: null,
    title: 'Call the florist',
    notes: null,
    phase: 'immediate',
    position: nextPosition++,
    dueDate: null,
    dueAt: null,
    isDueSetByUser: false,
    isEdited: false,
    assigneeId: null,
    done: false,
    doneAt: overrides.done ? CREATED_AT : null,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createExpense(overrides = {}) {
  return {
    ...createIdentity(),
    amountMinorUnits: 30_000,
    category: 'flowers',
    payee: null,
    vendorId: null,
    quoteId: null,
    date: TODAY,
    note: null,
    receiptPath: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Returns a payment of the whole of `expense`. */
export function createPayment(expense, overrides = {}) {
  return {
    id: randomUUID(),
    planId: expense.planId,
    expenseId: expense.id,
    personId: null,
    amountMinorUnits: expense.amountMinorUnits,
    date: expense.date,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createRepayment(person, overrides = {}) {
  return {
    id: randomUUID(),
    planId: person.planId,
    personId: person.id,
    amountMinorUnits: 10_000,
    source: 'estate',
    date: TODAY,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createVendor(overrides = {}) {
  return {
    ...createIdentity(),
    name: 'Oak Hill Chapel',
    type: 'funeral_home',
    contactPerson: null,
    phone: null,
    website: null,
    address: null,
    notes: null,
    preferred: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createQuote(vendor, overrides = {}) {
  return {
    id: randomUUID(),
    planId: vendor.planId,
    vendorId: vendor.id,
    kind: 'cremation_with_service',
    packagePriceMinorUnits: null,
    requiresCasket: false,
    chosenTotalMinorUnits: null,
    notes: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createQuoteItem(quote, overrides = {}) {
  return {
    id: randomUUID(),
    planId: quote.planId,
    quoteId: quote.id,
    itemKey: 'basic_services',
    customLabel: null,
    status: 'priced',
    includedInKey: null,
    amountMinorUnits: 120_000,
    position: nextPosition++,
    ...overrides,
  };
}

export function createDocument(overrides = {}) {
  return {
    ...createIdentity(),
    title: 'Death certificate',
    type: 'death_certificate',
    localPath: `documents/${randomUUID()}.pdf`,
    thumbnailPath: null,
    mimeType: 'application/pdf',
    sizeBytes: createPdfFile().bytes.length,
    notes: null,
    tags: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createShareLink(document, overrides = {}) {
  return {
    id: randomUUID(),
    documentId: document.id,
    remotePath: randomUUID(),
    url: `https://share.example/s/${randomUUID()}`,
    status: 'active',
    expiresAt: '2027-02-04T12:00:00.000Z',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Returns a file for `pickers.queueResult` that the fake image processor accepts. */
export function createPhotoFile(overrides = {}) {
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, ...Buffer.from(randomUUID()));
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', bytes, ...overrides };
}

/** Returns a file for `pickers.queueResult`. */
export function createPdfFile(overrides = {}) {
  const bytes = Uint8Array.from(Buffer.from(`%PDF-1.4 ${randomUUID()}`));
  return { name: 'Will.pdf', mimeType: 'application/pdf', bytes, ...overrides };
}
