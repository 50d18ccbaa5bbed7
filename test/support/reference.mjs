import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Real schemas, samples and recordings. Tests that need them are skipped where this is unset. */
export const referenceDir = process.env.PROXMOX_REFERENCE_DIR;

export const readReference = (file) =>
  JSON.parse(readFileSync(path.join(referenceDir, file), 'utf8'));
