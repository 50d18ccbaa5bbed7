import { createOutputQueue } from '@/src/console/terminal/outputQueue';

const MEGABYTE = 'A'.repeat(1024 * 1024);

function queueWithPage() {
  const queue = createOutputQueue();
  const batches = [];
  queue.deliverTo((items) => batches.push(items));
  const takeAll = () => {
    for (let taken = 0; taken < batches.length; taken += 1) queue.acknowledge();
    return batches.flat();
  };
  return { queue, batches, takeAll };
}

test('output gathers while the page is busy, and arrives in order', () => {
  const { queue, batches, takeAll } = queueWithPage();
  [...'abcde'].forEach((item) => queue.add([item]));
  expect(batches).toEqual([['a'], ['b']]);
  takeAll();
  expect(batches).toEqual([['a'], ['b'], ['c', 'd', 'e']]);
});

test('a frozen page costs bounded memory, and the gap is marked', () => {
  const { queue, takeAll } = queueWithPage();
  [...Array(200).fill(MEGABYTE), 'last'].forEach((item) => queue.add([item]));
  const items = takeAll();
  expect(items.length).toBeLessThan(20);
  expect(items[2].note).toMatch(/skipped/);
  expect(items.at(-1)).toBe('last');
  expect(queue.history()).toEqual([{ note: expect.stringMatching(/lost/) }, 'last']);
});

test('a frozen page still learns that a replay has ended', () => {
  const { queue, takeAll } = queueWithPage();
  [{ replay: true }, 'old', { replay: false }, ...Array(20).fill(MEGABYTE)].forEach((item) =>
    queue.add([item]),
  );
  expect(takeAll()[2]).toMatchObject({ replay: false });
});
