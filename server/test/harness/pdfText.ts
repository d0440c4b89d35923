import {execFileSync} from 'node:child_process';

/** The text of each page, as a reader's search or copy finds it. */
export const pdfPages = (pdf: Buffer): string[] =>
  execFileSync('pdftotext', ['-layout', '-', '-'], {input: pdf, encoding: 'utf8'})
    .replace(/[^\S\n\f]+/g, ' ')
    .split('\f')
    .slice(0, -1);
