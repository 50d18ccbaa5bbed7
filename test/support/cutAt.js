/** Cuts a string at arbitrary numbers, wrapped to its length, into pieces that are not empty. */
export function cutAt(text, numbers) {
  const places = [...new Set([0, ...numbers.map((number) => number % text.length)])].sort(
    (a, b) => a - b,
  );
  return places.map((place, index) => text.slice(place, places[index + 1]));
}
