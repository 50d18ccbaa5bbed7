import { plainText } from './plainText';

// An ID as alerts and logs write it: "VM 104", "ct:101", "#104", "vm-104-disk-0", ":qmstart:104:".
const LABELLED_ID =
  /(?:\b(?:vm|vmid|ct|container|guest|qemu|qemu-server|lxc|subvol|qm[a-z]+|vz[a-z]+)[\s:/#@=-]{0,3}|#)(\d{3,9})\b/g;

// With fewer words, a search is a list of conditions and not a sentence.
const SENTENCE_WORDS = 3;

const wordsOf = (text) => text.split(/[.:!]?(?:[\s,;()[\]'"`]+|$)/).filter(Boolean);

/** The words of a search, with each ID stripped of its label. */
export const searchWords = (search) =>
  wordsOf(plainText(search).toLowerCase().replace(LABELLED_ID, '$1'));

/** What searchGuests needs to know of a guest. */
export function searchEntry(guest) {
  const name = guest.name.toLowerCase();
  const text = `${guest.vmid} ${name} ${guest.tags.join(' ').toLowerCase()}`;
  return { guest, id: String(guest.vmid), name, node: guest.node.toLowerCase(), text };
}

/**
 * The entries that have every word in their ID, name, tags or node, and those whose ID the search
 * gives with a label. An exact name or ID comes first, and the rest keep their order.
 */
export function searchGuests(entries, search) {
  const typed = plainText(search).toLowerCase();
  const words = wordsOf(typed);
  if (words.length === 0) return entries;
  const ids = Array.from(typed.matchAll(LABELLED_ID), ([, id]) => id);

  const [exact, labelled, others] = [[], [], []];
  for (const entry of entries) {
    const { id, name, node, text } = entry;
    if (words.every((word) => text.includes(word) || node === word))
      (words.includes(id) || words.includes(name) ? exact : others).push(entry);
    else if (ids.includes(id)) labelled.push(entry);
  }
  const found = exact.concat(labelled, others);
  if (found.length > 0) return found;

  // An alert that gives only a name, or a node's name that is still being typed.
  return entries.filter(({ name, node, text }) =>
    words.length >= SENTENCE_WORDS
      ? ids.length === 0 && words.includes(name)
      : words.every((word) => text.includes(word) || node.startsWith(word)),
  );
}
