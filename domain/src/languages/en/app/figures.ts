export const figures = {
  name: {
    onTime: 'On time',
    fill: 'Fill rate',
    onTimeInFull: 'On time and in full',
    returnRate: 'Return rate',
    inbound: 'Inbound',
    outbound: 'Outbound',
    toCheck: 'Placed to checked',
    toDeliver: 'Checked to delivered',
    supplierOnTime: 'On time',
    supplierFill: 'Fill rate',
    shortfalls: 'Shortfalls',
    returns: 'Returns',
    production: 'Made against plan',
  },
  how: {
    onTime: 'Orders that had something signed for by the day first promised, out of the orders due.',
    fill: 'The value delivered on the orders due, without their follow-ups, out of their ordered value.',
    onTimeInFull: 'Orders that were on time with no line short, out of the orders due.',
    returnRate: 'The value of returns made in the period, out of the outbound value. Rejected returns do not count.',
    inbound: 'The value of the goods received from suppliers, on the day of the check.',
    outbound: 'The value of the goods that customers signed for, on the day of the signature.',
    toCheck: 'The mean time from placing to the loading check, for orders delivered in the period, without follow-ups.',
    toDeliver:
      'The mean time from the loading check to the signature, for orders delivered in the period, without follow-ups.',
    supplierOnTime: 'Purchases of which something was received by the day first agreed, out of the purchases due.',
    supplierFill:
      'The value received on the purchases due, without any excess or follow-ups, out of their ordered value.',
    shortfalls:
      'The value of what customers got short, on the day of the delivery, with the reason that the driver gave.',
    returns: 'The value of the goods taken back, on the day of the return. Rejected returns do not count.',
    production:
      'The quantity made out of the quantity planned, for runs finished in the period. Overall, each product counts once for each of its runs.',
    due: 'An order is due if it was first promised for a day in the period, and is now delivered or past that day. Follow-ups, drafts, cancelled orders and those stopped at the customer’s wish are left out.',
  },
  partOf: '{{part}} of {{whole}}',
};
