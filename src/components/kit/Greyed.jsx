import { ActiveTheme, useTheme } from '@/src/theme';

/** Draws its children without colour while `when` holds. */
export default function Greyed({ when, children }) {
  const theme = useTheme();
  return <ActiveTheme value={when ? theme.greyed : theme}>{children}</ActiveTheme>;
}
