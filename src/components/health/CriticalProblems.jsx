import { useAnnouncement } from '@/src/components/kit';
import { ActiveTheme, useTheme } from '@/src/theme';
import { describeProblem } from './describeProblem';
import ProblemCard from './ProblemCard';

const alarmThemes = new WeakMap();

/** The theme with cards filled in the danger colour. */
function alarmThemeOf(theme) {
  const { danger, onFill } = theme.colors;
  const colors = {
    card: danger,
    text: onFill,
    muted: onFill,
    accent: onFill,
    danger: onFill,
    hairline: `${onFill}29`,
  };
  if (!alarmThemes.has(theme))
    alarmThemes.set(theme, { ...theme, colors: { ...theme.colors, ...colors } });
  return alarmThemes.get(theme);
}

function Alarm({ children }) {
  return <ActiveTheme value={alarmThemeOf(useTheme())}>{children}</ActiveTheme>;
}

/** Critical problems, such as lost quorum or an offline node, shown above everything else. */
export default function CriticalProblems({ problems }) {
  useAnnouncement(describeProblem(problems[0]).title);
  return <ProblemCard problems={problems} Frame={Alarm} />;
}
