import type {Locale} from '@wdm/domain';
import type {Picking} from '../picking';
import type {Snapshot} from '../snapshot';
import {renderPicking} from './dayPapers';
import {renderLabels, type Label} from './labels';
import {renderSnapshot} from './orderPapers';
import {renderPapers, type Paper} from './paper';

/** Plain data, so that it can be sent to another thread. */
export type Printable =
  | {kind: 'snapshot'; snapshot: Snapshot; signature?: Uint8Array}
  | {kind: 'picking'; picking: Picking}
  | {kind: 'labels'; labels: Label[]}
  | {kind: 'papers'; papers: Paper[]};

export type PdfJob = Printable & {locale: Locale; createdAt: Date};

export function runPdfJob(job: PdfJob): Promise<Buffer> {
  switch (job.kind) {
    case 'snapshot':
      return renderSnapshot(job.snapshot, job.locale, job.signature && Buffer.from(job.signature));
    case 'picking':
      return renderPicking(job.picking, job);
    case 'labels':
      return renderLabels(job.labels, job.locale, job.createdAt);
    case 'papers':
      return renderPapers(job.papers, job);
  }
}
