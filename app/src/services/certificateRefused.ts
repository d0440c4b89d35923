import {isAxiosError} from 'axios';

// Android gives Java's message. iOS gives a sentence in the app's language.
const ABOUT_CERTIFICATE = /certif|CertPath|Chain validation|not verified|\b(SSL|TLS)\b|chứng (chỉ|nhận)/i;
// A connection that breaks while it is encrypted also names SSL.
const ABOUT_SIGNAL = /I\/O error|timed out|reset by peer/i;

/** Whether the phone distrusts the server. React Native leaves the reason as the answer's text; a browser tells none. */
export function certificateRefused(error: unknown): boolean {
  if (!isAxiosError(error) || error.response) return false;
  const request: XMLHttpRequest | undefined = error.request;
  const reason = request?.responseType === '' ? request.responseText : '';
  return ABOUT_CERTIFICATE.test(reason) && !ABOUT_SIGNAL.test(reason);
}
