/** Phones refresh by pulling the screen down. */
export default function RefreshButton() {
  return null;
}
