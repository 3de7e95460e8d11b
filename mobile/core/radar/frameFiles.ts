/** Where a run's files are kept on the device. */
export interface FrameFiles {
  /** An address that the map can draw from, or null if the file is not kept. */
  uriOf(name: string): Promise<string | null>;
  readText(name: string): Promise<string | null>;
  readBytes(name: string): Promise<Uint8Array | null>;
  /** All of it or nothing, even if the app is killed. */
  write(name: string, contents: Uint8Array<ArrayBuffer> | string): Promise<void>;
  names(): Promise<string[]>;
  remove(names: string[]): Promise<void>;
}
