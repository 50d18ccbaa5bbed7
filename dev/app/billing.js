import AsyncStorage from '@react-native-async-storage/async-storage';

// Not among the app's own keys, so a purchase outlives Delete all data, as a store's record does.
const OWNED = 'localBilling.owned';
// 'cancelled' or 'pending' ends purchases that way. 'failed' fails every call; 'silent' answers none.
const PLAY = 'localBilling.play';

async function reachStore() {
  const play = await AsyncStorage.getItem(PLAY);
  if (play === 'failed') throw new Error('The local store is set to fail');
  return play === 'silent' ? new Promise(() => {}) : play;
}

async function getStatus() {
  await reachStore();
  return { pro: Boolean(await AsyncStorage.getItem(OWNED)), price: 'Free in this demo' };
}

/** A store that charges nothing. */
export const billing = {
  getStatus,
  restore: getStatus,

  async buy() {
    const outcome = (await reachStore()) ?? 'purchased';
    if (outcome === 'purchased') await AsyncStorage.setItem(OWNED, '1');
    return outcome;
  },
};
