export {handInCash, heldByDrivers, heldPayments, listHandIns, listHeldCash} from './cash';
export {requireCustomer} from './customers';
export {debtOf, getDebt, listBalances} from './debt';
export {bookDoorPayment, releaseDoorPayments} from './doorPayments';
export {listInvoices} from './invoices';
export {type BilledLine, issueCreditNote, issueInvoice, NUMBER_PREFIXES} from './issue';
export {setOpeningBalance} from './openingBalance';
export {correctPayment, invoicesPaidBy, listPayments, recordPayment, reversePayment} from './payments';
export {type AccountEntry, entriesSince, getStatement} from './statement';
