export {
  closeItems,
  closeRemaindersOn,
  insertOutstanding,
  markStockAnnounced,
  readOutstanding,
  resolveReturned,
  restateOutstanding,
  type SettledLine,
  settleFollowUp,
} from './outstanding';
export {isWholePng} from './signatureImage';
export {
  filedSignatures,
  fileSignature,
  reportedTime,
  type SignatureFacts,
  signatureImage,
  storeSignature,
  toSignature,
} from './signatures';
export {contentOf, isSubmitted, keepSubmission, markReviewed, submissionInReview} from './submissions';
export type {OutstandingRow, SubmissionRow} from './tables';
