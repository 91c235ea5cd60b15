/** A file on this device: a `file:` address on a phone, a `blob:` or `data:` one in a browser. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface TextFile {
  name: string;
  type: string;
  text: string;
}
