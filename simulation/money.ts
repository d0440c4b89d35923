// The model's tax and cash. Amounts are cents, and rates thousandths of a percent.

/** What one first order has been charged and given back at one rate. */
export interface TaxAccount {
  rate: number;
  billed: number;
  charged: number;
  credited: number;
  refunded: number;
}

/** Money taken at a door. Its amount is unique. */
export interface Taking {
  cents: number;
  orderId: string;
  partyId: string;
  driverId: string;
  isCash: boolean;
  /** By the phone's clock. */
  at: number;
  booked?: {handIn?: HandIn};
  /** When it reached the manager, because restored books refused it. */
  unbookedAt?: number;
}

export interface HandIn {
  driverId: string;
  at: number;
  counted: number;
}

const taxOn = (net: number, rate: number) => Math.floor((net * rate + 50_000) / 100_000);

export const openTaxAccount = (rate: number): TaxAccount => ({rate, billed: 0, charged: 0, credited: 0, refunded: 0});

/** One invoice: each line's net, with its account. */
export function chargeTax(lines: [TaxAccount, number][]) {
  for (const account of new Set(lines.map(([each]) => each))) {
    const net = lines.reduce((sum, [each, cents]) => sum + (each === account ? cents : 0), 0);
    account.billed += net;
    account.charged += taxOn(net, account.rate);
  }
}

export function refundTax(account: TaxAccount, net: number) {
  account.credited += net;
  const due = account.credited === account.billed ? Infinity : taxOn(account.credited, account.rate);
  account.refunded = Math.min(account.charged, Math.max(account.refunded, due));
}

export function bookTaking(taking: Taking, takenAt: number, handIns: HandIn[]) {
  taking.booked = {handIn: handIns.find(({driverId, at}) => driverId === taking.driverId && at > takenAt)};
}

/** Without a hand-in, what the driver still holds. */
export const cashIn = (takings: Iterable<Taking>, driverId: string, handIn?: HandIn): Taking[] =>
  [...takings].filter(
    each => each.isCash && each.driverId === driverId && each.booked && each.booked.handIn === handIn,
  );

export const cashOf = (...which: Parameters<typeof cashIn>): number =>
  cashIn(...which).reduce((sum, each) => sum + each.cents, 0);
