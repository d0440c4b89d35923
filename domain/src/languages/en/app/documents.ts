export const documents = {
  title: 'Documents',
  kind: {
    invoice: 'Invoice',
    credit_note: 'Credit note',
    delivery_note: 'Delivery note',
    receipt_slip: 'Receipt slip',
    picking_slip: 'Picking slip',
  },
  kinds: {invoice: 'Invoices', credit_note: 'Credit notes', delivery_note: 'Delivery notes'},
  filter: 'Kind of document',
  downloadNamed: 'Download {{name}}',
  pickingHint: 'With the QR code for Order check',
  labels: {
    title: 'Barcode labels',
    download: 'Download labels',
    allProducts: 'All products',
    copies: 'Copies of each code',
    hint: 'For A4 sheets of 24 labels, 70 × 37 mm. Print at actual size.',
  },
  empty: 'No documents yet',
  emptyHint: 'Each delivery brings an invoice and a signed delivery note.',
  noneOfKind: 'None of these yet',
};
