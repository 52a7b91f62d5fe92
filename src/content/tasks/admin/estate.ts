import type { TaskTemplate } from '@/lib/types/taskTemplate';

export const ESTATE_TASKS: TaskTemplate[] = [
  {
    key: 'ask-about-probate',
    title: 'Find out whether probate is needed',
    phase: 'admin',
    why: 'Probate is the court process for settling an estate, meaning what a person owned and owed. Each state has a simpler route for small estates.',
    how: 'List what they owned, and note anything shared or with a named beneficiary, which usually passes without the court. Then call the court in the county where they lived, or a lawyer.',
    haveReady: ['A list of what they owned and owed', 'The will, if there is one'],
    phoneScript:
      '[Name] lived in this county and left about [amount] in their own name. Is there a small estate process we could use? Where can I get the forms?',
    unless: { job: ['child'] },
    actions: [
      { type: 'article', label: 'Read about wills and probate', articleId: 'wills-and-probate' },
    ],
  },
  {
    key: 'notify-banks',
    title: 'Tell their banks and card companies',
    phase: 'admin',
    why: 'This protects the accounts, and starts passing the money to the right people.',
    how: 'First note which bills are paid automatically, since those payments may stop. Do not use cards or accounts that were in their name alone, even if you had power of attorney.',
    haveReady: ['Recent statements', 'A certified death certificate', 'Your photo ID'],
    phoneScript:
      'Your customer [name] died on [date], and I am their [relationship]. What do you need from me? What will happen to automatic payments?',
    unless: { job: ['child'] },
    actions: [{ type: 'article', label: 'Read about whom to notify', articleId: 'whom-to-notify' }],
  },
  {
    key: 'update-joint-accounts',
    title: 'Update what they shared with their spouse',
    phase: 'admin',
    why: "Shared accounts, titles and insurance need to move to the spouse's name. The spouse's own will may need a change too.",
    how: "Ask the bank before closing a joint account, as checks may still arrive in both names. When there is time, review who is named on the spouse's own policies and health care papers.",
    haveReady: ['The marriage certificate', 'A certified death certificate'],
    when: { spouse: ['yes'] },
    actions: [],
  },
  {
    key: 'list-debts',
    title: 'List their debts before paying any',
    phase: 'admin',
    why: 'Debts are paid from what the person left. Relatives usually do not owe them, though a co-signer, a joint account holder or, in some states, a spouse may.',
    how: 'Collect the bills for whoever is settling their affairs. Ask any collector for the details in writing, and do not agree on the phone to pay from your own money.',
    haveReady: ['Recent bills and loan statements'],
    phoneScript:
      '[Name] has died. Please send the details of this debt in writing. I am not agreeing to pay it myself.',
    unless: { job: ['child'] },
    actions: [{ type: 'article', label: 'Read about debts', articleId: 'debts' }],
  },
  {
    key: 'notify-credit-bureaus',
    title: 'Protect them from identity theft',
    phase: 'admin',
    why: 'Thieves sometimes open accounts in the name of a person who has died.',
    how: 'Write to the credit bureaus, Equifax, Experian and TransUnion, and ask them to mark the file as deceased. Ask for a credit report too, which can show accounts you did not know about.',
    haveReady: [
      'The death certificate',
      'Their Social Security number and last address',
      'Your ID, and proof that you are the spouse or may act for them',
    ],
    actions: [{ type: 'article', label: 'Read about scams', articleId: 'scams' }],
  },
  {
    key: 'settle-funeral-costs',
    title: 'Settle up the funeral costs',
    phase: 'admin',
    why: 'People who paid for the funeral can often be repaid from what the person left, if they have records.',
    how: 'Check the final bill against what you signed. Record who paid what, with receipts, and give a statement to whoever is settling their affairs.',
    haveReady: ['The final bills and receipts'],
    actions: [
      { type: 'section', label: 'See who paid', section: 'WhoPaid' },
      { type: 'section', label: 'Make an expense statement', section: 'StatementExport' },
    ],
  },
  {
    key: 'file-final-tax-return',
    title: 'File their final tax return',
    phase: 'admin',
    why: 'A last income tax return covers their income up to the day they died. If one is needed, it is filed at the usual tax time.',
    how: 'The spouse or the person settling their affairs files it. Money earned on what they left may need its own return, IRS Form 1041. A tax preparer or irs.gov can tell you what applies.',
    haveReady: ['Their last tax return', 'Tax forms that arrive in the mail'],
    unless: { job: ['child'] },
    actions: [{ type: 'article', label: 'Read about taxes', articleId: 'taxes' }],
  },
];
