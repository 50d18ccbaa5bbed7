import { versionAtLeast } from '@/src/proxmox/version';

/** A client whose every read gives `reply`, or what `reply(params)` returns. */
export const replying = (reply, version = '9.1.9') => ({
  get: jest.fn(async (path, params) => (typeof reply === 'function' ? reply(params) : reply)),
  now: Date.now,
  since: (wanted) => versionAtLeast(version, wanted),
});
