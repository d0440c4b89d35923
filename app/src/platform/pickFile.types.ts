export interface PickedFile {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** Opens the system's file picker. Gives nothing if the user leaves it. */
export type PickFile = () => Promise<PickedFile | undefined>;
