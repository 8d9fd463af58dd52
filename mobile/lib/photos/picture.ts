/** A photo to show, from the device or the server. */
export interface Picture {
  id: string;
  /** Undefined while it is being looked up, and null when the file is gone. */
  uri: string | null | undefined;
  authorization?: string;
  /** For one from the server. If it has failed, it is tried again when this changes. */
  offline?: boolean;
}
