import { versionAtLeast } from '@/src/proxmox/version';

/** A client whose every read gives `reply`, or what `reply(params)` returns. */
export const replying = (reply, version = '9.1.9') => ({
  get: jest.fn(async (path, params) => (typeof reply === 'function' ? reply(params) : reply)),
  now: Date.now,
  since: (wanted) => versionAtLeast(version, wanted),
});

/** A client that gives these `lines` as any task's log. */
export const servingLog = (lines) => ({
  getPage: async (path, { start, limit }) =>
    lines.length === 0
      ? { data: [{ n: 1, t: 'no content' }], total: 1 }
      : { data: lines.slice(start, start + limit).map((t) => ({ t })), total: lines.length },
});
