export interface HardwareScannerProps {
  onCode: (code: string) => void;
}
