/** Phones detach a hidden tab by themselves. */
export default function TabScene({ children }) {
  return children;
}
