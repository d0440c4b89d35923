export interface CodeCameraProps {
  torch: boolean;
  /** Called once for each showing of a code. */
  onCode: (code: string) => void;
  /** The camera or its decoder could not start. */
  onFailure: () => void;
}
