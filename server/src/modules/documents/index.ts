export {type DocumentOrder, fileDeliveryNote, fileDocument, readAddressee, toPricedLine} from './filing';
export {getLabelSheet} from './labelSheet';
export {getDocumentPdf, listDocuments} from './library';
export {paperFormats} from './pdf/formats';
export type {Picking, PickLine} from './picking';
export {PdfThread, print} from './print';
export {fileReceiptSlip} from './slips';
export type {BillContent, Snapshot} from './snapshot';
export {printSignInCards} from './signInCards';
