import type {DomainError, RouteDefinition, RouteRequest, RouteResponse} from '@wdm/domain';
import type {Context, KeepAnswer} from '../../context';
import type {FileResponse} from '../../fileResponse';
import type {JsonText} from '../../jsonText';
import type {Call, Session} from '../../modules/accounts';

type Input<R extends RouteDefinition> = RouteRequest<R> &
  (R extends {multipart: true} ? {image?: Buffer} : unknown) &
  (R extends {upload: object} ? {upload: Buffer} : unknown);
type Output<R extends RouteDefinition> = R['response'] extends 'file'
  ? FileResponse
  : RouteResponse<R> | JsonText<RouteResponse<R>>;

/** Throwing a `DomainError` rolls back. Returning one commits, refuses, and leaves the idempotency key unused. */
export type Handler<R extends RouteDefinition> = (ctx: Context, input: Input<R>) => Promise<Output<R> | DomainError>;

/** Runs its own transactions: for signing in, where no answer or password may be stored. */
export interface DirectHandler<R extends RouteDefinition> {
  direct(call: Call<R['roles'] extends 'anyone' ? null : Session>, input: Input<R>): Promise<Output<R>>;
}

/** A write that is too long for one transaction. */
export interface StepsHandler<R extends RouteDefinition> {
  inSteps(call: Call<Session>, input: Input<R>, keepAnswer: KeepAnswer<RouteResponse<R>>): Promise<RouteResponse<R>>;
}

export type Handlers<Table extends Record<keyof Table, RouteDefinition>> = {
  [Name in keyof Table]: Table[Name]['roles'] extends 'anyone'
    ? DirectHandler<Table[Name]>
    : Handler<Table[Name]> | DirectHandler<Table[Name]> | StepsHandler<Table[Name]>;
};

export const ok = () => ({ok: true as const});
