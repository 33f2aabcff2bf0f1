import { readFile } from 'node:fs/promises';

import { type TlsFiles } from './intake-schema';

/** Read at each use, so that a renewed certificate needs no restart. */
export async function readTlsFiles({ caFile, certFile, keyFile }: TlsFiles = {}) {
  const [ca, cert, key] = await Promise.all(
    [caFile, certFile, keyFile].map((file) => (file ? readFile(file) : undefined))
  );
  return { ca, cert, key };
}
