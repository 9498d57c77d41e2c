import { readFileSync } from 'node:fs';
import path from 'node:path';

const documentText = readFileSync(path.resolve(__dirname, '../../docs/station-protocol.md'), 'utf8');
const sectionText = documentText.slice(documentText.indexOf('## Test vectors'));

/** The `name = value` lines of the protocol document. */
export const TEST_VECTORS: Record<string, string> = Object.fromEntries(
  Array.from(sectionText.matchAll(/^(\w+) = (.+)$/gm), ([, name, value]) => [name, value]),
);

export function getVectorBytes(name: string) {
  return Buffer.from(TEST_VECTORS[name], 'hex');
}
