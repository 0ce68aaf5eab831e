/** A download that receives nothing for this long is given up. */
export const STALL_AFTER = 20_000;

export interface Download {
  url: string;
  headers: Record<string, string>;
}

export type ByteRange = [start: number, end: number];

/** The device had no room for the file. */
export class NoSpace extends Error {}

/** Whole files kept on the device, by name. */
export interface Files {
  /** Each stored file's size in bytes. */
  list(): Promise<Record<string, number>>;
  /** Null when the file isn't stored. */
  size(name: string): Promise<number | null>;
  /**
   * Answers the API's HTTP status, and keeps the body only if that is 200. Rejects, keeping
   * nothing, when the reply is cut short or isn't the API's, as with a captive portal's page.
   */
  download(name: string, request: Download): Promise<number>;
  /** A URI that an image can show. */
  uri(name: string): Promise<string>;
  /** The whole file, or the bytes from the range's start up to its end. */
  base64(name: string, range?: ByteRange): Promise<string>;
  remove(name: string): Promise<void>;
}
