import type { Attachment } from '@/lib/backup/planJson';

import { html, type HtmlValue } from './html';
import { renderDetail, renderNote, renderSection, renderTable } from './printElements';

function renderAttachment({ path, sizeBytes }: Attachment): HtmlValue {
  if (sizeBytes === null) {
    return [path, renderDetail('Not included: this file was no longer on the phone.')];
  }
  // `path` needs no URL encoding, because `toSafeFileName` removes "#", "%" and "?".
  return html`<a href="${path}">${path}</a>`;
}

/** Returns the section that links to the files of a backup, or null when there are none. */
export function renderAttachmentLinks(attachments: Attachment[]): HtmlValue {
  if (attachments.length === 0) return null;
  return renderSection('Files in this backup', [
    renderNote('If a link does not open, unzip the whole backup first.'),
    renderTable(
      [{ heading: 'File', kind: 'text' }],
      attachments.map((attachment) => [renderAttachment(attachment)]),
    ),
  ]);
}
