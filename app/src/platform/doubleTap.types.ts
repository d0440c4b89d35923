/** A second tap this soon and this near is the same gesture, whatever has come to lie under the finger. */
export const DOUBLE_TAP = {ms: 400, reach: 24};
