import { toCalendarDate } from '@/lib/dates/calendarDates';
import type { DocumentDetails } from '@/lib/documents/documentForm';
import { importDocuments } from '@/services/documents/importDocuments';
import type { ServiceContext } from '@/services/ServiceContext';
import { writeToPlan } from '@/services/writeToPlan';
import { editDocument } from '@/storage/documents';

import { getSampleName } from './SampleContext';
import { createSamplePdf, drawCertificate, drawLandscape } from './sampleFiles';

type SampleDocument = DocumentDetails & { createBytes(): Uint8Array | Promise<Uint8Array> };

const CROWDED_TAGS = Array.from({ length: 10 }, (_, index) => `county probate records ${index}`);

const SAMPLE_DOCUMENTS: SampleDocument[] = [
  {
    title: 'The lake in summer',
    type: 'photo',
    tags: ['service'],
    notes: null,
    createBytes: drawLandscape,
  },
  {
    title: 'Life insurance policy',
    type: 'insurance',
    tags: [],
    notes: null,
    createBytes: () => createSamplePdf('Life insurance policy'),
  },
  {
    title: 'Dad’s will',
    type: 'will',
    tags: ['estate', 'lawyer'],
    notes: 'The signed original is in the desk drawer.',
    createBytes: () => createSamplePdf('Last will and testament'),
  },
  {
    title: 'Certified copy',
    type: 'death_certificate',
    tags: ['bank', 'estate'],
    notes: null,
    createBytes: drawCertificate,
  },
];

export async function insertSampleDocuments(
  serviceContext: ServiceContext,
  planId: string,
  isCrowded: boolean,
): Promise<void> {
  const { files } = serviceContext.platform;
  const uri = files.getCacheUri('sample');

  for (const { createBytes, ...details } of SAMPLE_DOCUMENTS) {
    const handle = files.openForWriting(uri);
    await handle.appendBytes(await createBytes());
    handle.close();

    const { documentIds, failureMessages } = await importDocuments(serviceContext, {
      planId,
      source: 'files',
      files: [{ uri, name: details.title, mimeType: null }],
    });
    const [documentId] = documentIds;
    if (documentId === undefined) throw new Error(failureMessages.join());

    writeToPlan(serviceContext, planId, (context) =>
      editDocument(context, documentId, {
        ...details,
        title: getSampleName(
          { ...context, today: toCalendarDate(context.now), isCrowded },
          details.title,
        ),
        tags: isCrowded ? CROWDED_TAGS : details.tags,
      }),
    );
  }
}
