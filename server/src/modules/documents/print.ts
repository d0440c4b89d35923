import type {Context} from '../../context';
import type {FileResponse} from '../../fileResponse';
import {JobThread} from '../../threads/JobThread';
import type {PdfJob, Printable} from './pdf/jobs';

/** Drawing takes up to seconds, for which no driver should wait. The PDF library and its fonts live only there. */
export class PdfThread extends JobThread<PdfJob> {
  constructor(script: URL) {
    super(script, {idleMs: 60_000});
  }
}

/** Draws a PDF in the reader's language. */
export async function print(ctx: Context, fileName: string, printable: Printable): Promise<FileResponse> {
  const job = {...printable, locale: ctx.user.locale, createdAt: ctx.now};
  const bytes = await (ctx.pdfThread?.ask(job) ?? (await import('./pdf/jobs')).runPdfJob(job));
  return {fileName, contentType: 'application/pdf', bytes: bytes as Uint8Array};
}
