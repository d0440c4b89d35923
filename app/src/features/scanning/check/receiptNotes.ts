import {countedProductSchema, priceField, productCodeSchema, qtyField} from '@wdm/domain';
import {z} from 'zod';
import {storedFormat} from '../../../services/storedFormat';
import {storedValue} from '../../../services/storedValues';

const lineNoteSchema = z.object({
  qtyRejected: qtyField.optional(),
  rejectReason: z.string().optional(),
  unitPrice: priceField.optional(),
  expectRest: z.boolean().optional(),
});
/** What a receipt says of a line beyond its count. */
export type LineNote = z.infer<typeof lineNoteSchema>;

const extraSchema = z.object({product: countedProductSchema, codes: z.array(productCodeSchema), unitPrice: z.string()});
/** Goods that came without being ordered. */
export type Extra = z.infer<typeof extraSchema>;

const notesSchema = z.object({lines: z.record(z.string(), lineNoteSchema), extras: z.array(extraSchema)});
export type ReceiptNotes = z.infer<typeof notesSchema>;

export const NO_NOTES: ReceiptNotes = {lines: {}, extras: []};

export const storedNotes = (userId: string, orderId: string) =>
  storedValue(`receipt:${userId}:${orderId}`, storedFormat(notesSchema));
