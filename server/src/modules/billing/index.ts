export {debtOf, getDebt, listBalances} from './debt';
export {listInvoices} from './invoices';
export {type BilledLine, issueCreditNote, issueInvoice, NUMBER_PREFIXES} from './issue';
export {setOpeningBalance} from './openingBalance';
export {listPayments, recordPayment, reversePayment} from './payments';
