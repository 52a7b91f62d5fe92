import {
  createDocument,
  createExpense,
  createPayment,
  createPerson,
  createPlan,
  createQuote,
  createQuoteItem,
  createRepayment,
  createShareLink,
  createTask,
  createVendor,
} from './factories';

/** Returns one row of `planId` for each kind of record, using every foreign key. */
export function createFullPlanRows(planId, text = 'Sample') {
  const plan = createPlan({ id: planId, name: text, deceasedName: text });
  const person = createPerson({ planId, name: text });
  const vendor = createVendor({ planId, name: text });
  const quote = createQuote(vendor, { notes: text });
  const expense = createExpense({
    planId,
    note: text,
    vendorId: vendor.id,
    quoteId: quote.id,
    receiptPath: `receipts/${planId}.jpg`,
  });
  const document = createDocument({
    planId,
    title: text,
    tags: [text],
    localPath: `documents/${planId}.pdf`,
    thumbnailPath: `thumbnails/${planId}.jpg`,
  });

  return {
    plans: [plan],
    people: [person],
    tasks: [createTask({ planId, title: text, notes: text.repeat(2000), assigneeId: person.id })],
    vendors: [vendor],
    quotes: [quote],
    quoteItems: [createQuoteItem(quote)],
    expenses: [expense],
    payments: [createPayment(expense, { personId: person.id })],
    repayments: [createRepayment(person)],
    documents: [document],
    shareLinks: [createShareLink(document, { remotePath: `remote-${planId}` })],
    wishes: [{ planId, fieldKey: 'music', value: text, updatedAt: plan.createdAt }],
    pickerDrafts: [{ planId, purpose: 'receipt', formState: { note: text } }],
    tailoringAnswers: [{ planId, answers: {} }],
    deletedTemplateTasks: [{ planId, templateKey: 'call-family' }],
    dismissedPrompts: [{ planId, promptKey: 'backup', dismissedAt: plan.createdAt }],
  };
}
