import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns the lowercase hexadecimal SHA-256 of the UTF-8 encoding of `text`. */
export function computeSha256(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}
