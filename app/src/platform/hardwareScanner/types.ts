export interface HardwareScannerProps {
  onCode: (code: string) => void;
  /** In a browser, gets a number that a person types outside any field: digits, marks, `Backspace` and `Enter`. */
  onKey?: (key: string) => void;
}
