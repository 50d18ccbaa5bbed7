import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { billing } from '@/dev/app/billing';
import { openSavedData } from '@/src/actions/lifecycle';
import { askStore, recheckPro } from '@/src/actions/pro/purchases';
import { services } from '@/src/device/services';
import { useProStanding } from '@/src/hooks/pro/useProStanding';
import { hasPro, selectStanding, usePro } from '@/src/stores/pro';
import { setUpDevice } from '../../support/device';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const BOUGHT = Date.parse('2027-03-01T12:00:00Z');

const standing = () => selectStanding(usePro.getState());
const play = (outcome) => AsyncStorage.setItem('localBilling.play', outcome);
const mendStore = () => AsyncStorage.removeItem('localBilling.play');
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app afresh, this long after the purchase, and gives the standing that it finds. */
async function launchAfter(ms) {
  jest.setSystemTime(BOUGHT + ms);
  usePro.setState(usePro.getInitialState());
  await openSavedData();
  await pass(0);
  return standing();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: BOUGHT });
  await setUpDevice({ billing });
  await pass(0);
});

afterEach(() => jest.useRealTimers());

describe('after a purchase, with the store out of reach', () => {
  beforeEach(async () => {
    await askStore('buy');
    await play('failed');
  });

  test('Pro lasts for 7 days from the last answer, however often the app starts', async () => {
    expect(await launchAfter(3 * DAY)).toBe('active');
    expect(await launchAfter(7 * DAY)).toBe('active');
    expect(await launchAfter(7 * DAY + 1)).toBe('lapsed');
    expect(JSON.parse(await AsyncStorage.getItem('quorate.entitlement')).data).toMatchObject({
      verifiedAt: '2027-03-01T12:00:00.000Z',
      accountId: null,
    });
  });

  test('one answer brings it back for another 7 days', async () => {
    await launchAfter(9 * DAY);
    await mendStore();
    expect(await launchAfter(10 * DAY)).toBe('active');
    await play('failed');
    expect(await launchAfter(17 * DAY)).toBe('active');
    expect(await launchAfter(18 * DAY)).toBe('lapsed');
  });

  test.each([
    ['to before the purchase', 0, -30 * DAY],
    ['after Pro has lapsed', 8 * DAY, 2 * DAY],
    ['just after Pro has lapsed', 7 * DAY + MINUTE, 7 * DAY - MINUTE],
    ['before Pro lapses', 6 * DAY, DAY],
  ])('a clock set back %s wins no time, and the store can overrule it', async (_, first, then) => {
    await launchAfter(first);
    expect(await launchAfter(then)).toBe('lapsed');
    await mendStore();
    expect(await launchAfter(then)).toBe('active');
  });

  test('a clock that corrects itself by minutes costs nothing', async () => {
    expect(await launchAfter(-10 * MINUTE)).toBe('active');
  });

  test('it lapses while the app stays open, and stays lapsed', async () => {
    await launchAfter(7 * DAY - MINUTE);
    const { result, unmount } = renderHook(useProStanding);
    expect(result.current).toBe('active');
    await pass(2 * MINUTE);
    expect([result.current, hasPro()]).toEqual(['lapsed', false]);
    unmount();
    expect(await launchAfter(7 * DAY - MINUTE)).toBe('lapsed');
  });

  test('an app left open for a week asks the store again by itself', async () => {
    await launchAfter(7 * DAY - MINUTE);
    const { result } = renderHook(useProStanding);
    await mendStore();
    await pass(2 * MINUTE);
    await pass(0);
    expect(result.current).toBe('active');
  });
});

test('a refund ends Pro at the next launch', async () => {
  await askStore('buy');
  await AsyncStorage.removeItem('localBilling.owned');
  expect(await launchAfter(MINUTE)).toBe('free');
});

test('a store that never answers holds up neither the launch nor Pro', async () => {
  await askStore('buy');
  services.billing = { getStatus: () => new Promise(() => {}) };
  expect(await launchAfter(DAY)).toBe('active');
});

test.each([
  ['buy', 'cancelled', 'cancelled'],
  ['buy', 'failed', 'buyFailed'],
  ['restore', 'failed', 'restoreFailed'],
  ['restore', 'purchased', 'nothingToRestore'],
])('%s at a store that plays "%s" ends as %s, without Pro', async (storeCall, played, outcome) => {
  await play(played);
  expect(await askStore(storeCall)).toBe(outcome);
  expect(standing()).toBe('free');
});

describe('a pending purchase', () => {
  beforeEach(async () => {
    await play('pending');
    expect(await askStore('buy')).toBe('pending');
  });

  test('is what Restore reports, also after a restart', async () => {
    expect(await launchAfter(DAY)).toBe('pending');
    expect([await askStore('restore'), hasPro()]).toEqual(['pending', false]);
  });

  test('gives Pro once it is paid, and does not come back after a refund', async () => {
    await AsyncStorage.setItem('localBilling.owned', '1');
    expect(await launchAfter(MINUTE)).toBe('active');
    await AsyncStorage.removeItem('localBilling.owned');
    expect(await launchAfter(2 * MINUTE)).toBe('free');
  });

  test('is forgotten when the store would have given up', async () => {
    expect(await launchAfter(3 * DAY)).toBe('free');
    expect(await askStore('restore')).toBe('nothingToRestore');
  });
});

describe('a store call that does not answer', () => {
  const onLateOutcome = jest.fn();

  /** Resolves with the function that answers the call late. */
  async function waitInVain(storeCall) {
    let answer;
    services.billing = { [storeCall]: () => new Promise((resolve) => (answer = resolve)) };
    const outcome = askStore(storeCall, onLateOutcome);
    await pass(30_000);
    expect(await outcome).toBe('noAnswer');
    services.billing = billing;
    return (value) => (answer(value), pass(0));
  }

  test.each(['buy', 'restore'])('%s can be tried again after 30 s', async (storeCall) => {
    await waitInVain(storeCall);
    expect(await askStore('buy')).toBe('purchased');
  });

  test('a slow payment still gives Pro', async () => {
    const answer = await waitInVain('buy');
    await recheckPro();
    await answer('purchased');
    expect(standing()).toBe('active');
    expect(onLateOutcome).toHaveBeenLastCalledWith('purchased');
  });

  test('a late Restore does not undo a purchase made since', async () => {
    const answer = await waitInVain('restore');
    await askStore('buy');
    await answer({ pro: false });
    expect(standing()).toBe('active');
  });
});

test('a second tap starts no second purchase', async () => {
  expect(await Promise.all([askStore('buy'), askStore('buy')])).toEqual(['purchased', null]);
});

test('a slow answer from before the purchase does not undo it', async () => {
  let answer;
  services.billing = { ...billing, getStatus: () => new Promise((resolve) => (answer = resolve)) };
  const recheck = recheckPro();
  await askStore('buy');
  answer({ pro: false, price: null });
  await recheck;
  expect(standing()).toBe('active');
});

test('a purchase counts on a phone that cannot save it', async () => {
  services.billing = { buy: async () => 'purchased' };
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  expect([await askStore('buy'), standing()]).toEqual(['purchased', 'active']);
});

test('a build without billing grants nothing, whatever is cached, and has no price', async () => {
  await askStore('buy');
  services.billing = undefined;
  expect(await launchAfter(MINUTE)).toBe('unavailable');
  expect([await askStore('buy'), hasPro(), usePro.getState().price]).toEqual([null, false, null]);
});
