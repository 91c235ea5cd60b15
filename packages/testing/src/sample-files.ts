const MP4_HEAD = "\0\0\0\x18ftypM4A \0\0\0\0M4A isom";

/** Starts as a phone's recording does, which is all that the server looks at. It does not play. */
export const sampleVoice = (bytes = 4096): Blob =>
  new Blob([MP4_HEAD, new Uint8Array(bytes - MP4_HEAD.length).fill(7)]);

/** A GIF of one pixel. */
export const samplePicture = (): Blob =>
  new Blob([Buffer.from("R0lGODlhAQABAIAAABJko////yH5BAAAAAAALAAAAAABAAEAAAICRAEAOw==", "base64")]);

/** A GPX file with one waypoint. */
export const sampleSiteFile = (): Blob =>
  new Blob(['<gpx><wpt lat="45.76" lon="4.84"><name>Gate</name></wpt></gpx>']);
