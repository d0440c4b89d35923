import type {ListKind} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {checkFile, type FileToCheck} from './checkFile';
import {exportList} from './exportList';
import {lists} from './lists';

/** The slow parts, which only read. */
const jobs = {
  check: (ctx: AnyContext, file: FileToCheck & {kind: ListKind}) => checkFile(ctx, lists[file.kind], file),
  export: exportList,
};

export type JobName = keyof typeof jobs;
export type ListJob<Name extends JobName = JobName> = {name: Name; input: Parameters<(typeof jobs)[Name]>[1]};
export type JobResult<Name extends JobName> = Awaited<ReturnType<(typeof jobs)[Name]>>;

export const runJob = (ctx: AnyContext, {name, input}: ListJob): Promise<unknown> => jobs[name](ctx, input as never);
