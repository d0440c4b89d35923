import {
  formatAmount,
  isReasonCode,
  LOCALES,
  REASON_CODES,
  type CauseKind,
  type CauseRow,
  type DayRange,
} from '@wdm/domain';
import {reasonIn} from '@wdm/domain/serverWords';
import {sql} from 'kysely';
import {returnedGoods, shortGoods} from './facts';
import type {ReportContext} from './scope';
import {addUp} from './totals';

const FACTS = {shortfalls: shortGoods, returns: returnedGoods};

// Accents stay: in Vietnamese they tell words apart.
const plainly = (cause: string) => cause.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');

// A preset's words can also be typed, and format 1 stored them in place of its code.
const CODES_BY_WORDS = new Map(
  LOCALES.flatMap(locale => REASON_CODES.map(code => [plainly(reasonIn(locale, code)), code])),
);

const causeKey = (cause: string) => CODES_BY_WORDS.get(plainly(cause)) ?? plainly(cause);

/** Reasons that differ only in case or spacing are one cause, under its code or else its commonest spelling. */
async function groupCauses({db}: ReportContext, range: DayRange, of: CauseKind) {
  const rows = await addUp(db, FACTS[of](range), {lines: sql`1`, value: sql`value`}, 'cause');
  rows.sort((a, b) => Number(b.lines - a.lines) || (a.key < b.key ? -1 : 1));
  const causes = new Map<string, {cause: string; spellings: string[]; lines: bigint; value: bigint}>();
  for (const {key: spelling, lines, value} of rows) {
    const key = causeKey(spelling);
    const group = causes.get(key) ?? {cause: isReasonCode(key) ? key : spelling, spellings: [], lines: 0n, value: 0n};
    group.spellings.push(spelling);
    group.lines += lines;
    group.value += value;
    causes.set(key, group);
  }
  return causes;
}

export async function rankCauses(ctx: ReportContext, range: DayRange, of: CauseKind): Promise<CauseRow[]> {
  return [...(await groupCauses(ctx, range, of)).values()]
    .sort((a, b) => Number(b.value - a.value))
    .map(({cause, lines, value}) => ({cause, lines: Number(lines), value: formatAmount(value, ctx.currency)}));
}

export async function spellingsOf(ctx: ReportContext, range: DayRange, of: CauseKind, cause: string) {
  return (await groupCauses(ctx, range, of)).get(causeKey(cause))?.spellings ?? [cause];
}
