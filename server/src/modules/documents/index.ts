export {pdfFile} from './download';
export {type DocumentOrder, fileDeliveryNote, fileDocument, readAddressee, toPricedLine} from './filing';
export {getLabelSheet} from './labelSheet';
export {getDocumentPdf, listDocuments} from './library';
export {paperFormats} from './pdf/formats';
export {renderPaper} from './pdf/paper';
export {wordsIn} from './pdf/strings';
export {fileReceiptSlip, getPickingSlip} from './slips';
export type {Snapshot} from './snapshot';
