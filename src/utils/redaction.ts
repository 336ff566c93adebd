const PRIVATE_DATA_PATTERNS = [
  /dollyhand:\/\/\S+/gi, // a pairing link
  /[0-9a-f]{32,}/gi, // a key or a proof
  /data:\S+|[\w+/]{100,}/g, // a picture
  /(?:-?\d+(?:\.\d+)?(?:e-?\d+)?,\s*){2,}-?\d+(?:\.\d+)?/g, // a position or a quaternion
];

/** Removes pairing keys, pictures and poses from text that leaves the app. */
export function redactPrivateData(text: string): string {
  return PRIVATE_DATA_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text);
}
