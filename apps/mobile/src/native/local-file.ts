/** A file on this device: a `file:` address on a phone, a `blob:` or `data:` one in a browser. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}
