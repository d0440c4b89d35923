// Formats: `status` takes a key of `common.status`, `day` a YYYY-MM-DD, and `reason` a stored reason.
// The param `context` picks a variant, as in i18next.
export const notices = {
  order_placed: {title: 'New order {{code}}', body: '{{party}}: due on {{day, day}}.'},
  status_changed: {title: '{{code}}: {{status, status}}', body: 'Order for {{party}}'},
  shortfall: {
    title: 'Shortfall on {{code}}',
    body: '{{party}}: the remainder is due on {{day, day}}.',
    body_not_wanted: '{{party}} does not want goods that were short. They will not be sent again.',
  },
  attempt_failed: {
    title: 'Could not deliver {{code}}',
    body: '{{party}}: the next attempt is on {{day, day}}. Reason: {{reason, reason}}',
    body_later: '{{party}}: the driver will try again later today. Reason: {{reason, reason}}',
    body_noted:
      '{{party}}: {{driver}} went there before hearing that the order had changed. Reason: {{reason, reason}}',
  },
  visit_failed: {
    title: 'We could not deliver {{code}}',
    body: 'We will try again on {{day, day}}.',
    body_later: 'The driver will try again later today.',
  },
  return_created: {title: 'New return {{code}}', body: '{{party}} is returning goods.'},
  credit_issued: {title: 'Credit note {{number}}', body: '{{amount, currency}} is credited to you for {{code}}.'},
  part_follows: {
    title: 'Part of {{code}} will follow later',
    body: '{{product}}: {{coming, number}} of {{ordered, number}} on {{day, day}}, and {{rest, number}} to follow. You pay only for what you receive.',
    body_several:
      '{{product}}: {{coming, number}} of {{ordered, number}} on {{day, day}}, and {{rest, number}} to follow. Other lines that are short: {{others}}. You pay only for what you receive.',
  },
  nothing_follows: {
    title: '{{product}} is expected in full',
    body: 'We now expect to bring all {{ordered, number}} with {{code}} on {{day, day}}.',
  },
  remainder_coming: {
    title: 'The rest of {{code}} is coming',
    body: '{{product}}: {{delivered, number}} of {{ordered, number}} delivered, {{remainder, number}} coming on {{day, day}}.',
    body_several:
      '{{product}}: {{delivered, number}} of {{ordered, number}} delivered, {{remainder, number}} coming on {{day, day}}. Other lines that follow with it: {{others}}.',
  },
  lines_changed: {
    title: '{{code}} was changed',
    body: 'The lines of the order for {{party}} have changed.',
    body_listed: '{{changes, changes}}',
    body_more: '{{changes, changes}}. Other changes: {{others}}.',
  },
  order_corrected: {
    title: '{{code}} was corrected',
    body: '{{changes, changes}}',
    body_more: '{{changes, changes}}. Other changes: {{others}}.',
  },
  payment_reversed: {
    title: 'A payment was reversed',
    body: '{{amount, currency}} no longer counts as paid by {{party}}.',
  },
  date_changed: {title: '{{code}} has a new date', body: '{{party}}: now due on {{day, day}}.'},
  order_stopped: {title: '{{code}} was stopped', body: 'The order for {{party}} will not go ahead.'},
  driver_released: {title: '{{code}} went to another driver', body: 'You no longer need to deliver it.'},
  delivery_to_review: {title: 'Signed delivery to review', body: '{{code}} for {{party}} waits in Outstanding.'},
  delivery_reviewed: {
    title: 'Your delivery {{code}} was reviewed',
    body: 'The manager accepted it.',
    body_dismissed: 'The manager did not book it. See the Sync tab.',
  },
  work_not_booked: {
    title: 'A driver’s work needs booking',
    body: '{{code}} for {{party}} was lost in the restore. It waits in Outstanding.',
  },
  stock_arrived: {title: '{{product}} is in stock', body: '{{party}} is waiting for {{qty, number}} on {{code}}.'},
  payment_corrected: {
    title: 'A payment was corrected',
    body: '{{party}} paid {{right, currency}}, and not {{amount, currency}}.',
  },
};
