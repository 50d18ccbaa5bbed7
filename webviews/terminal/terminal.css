@font-face {
  font-family: 'JetBrains Mono';
  src: url('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 700;
  src: url('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf');
}

body {
  background: var(--background);
}

.stage {
  position: fixed;
  inset: 0;
  /* "!=" must not be drawn as one sign in a shell. */
  font-variant-ligatures: none;
}

/* Out of view, where xterm stops drawing but can still measure. */
.tab {
  position: absolute;
  inset: 0 8px 0 12px;
  visibility: hidden;
  transform: translateX(-200vw);
}

.tab.active {
  visibility: visible;
  transform: none;
}

/* A screen that is taller than its room shows its last rows. */
.tab.unfitted {
  display: flex;
  flex-direction: column-reverse;
}

.tab.unfitted .xterm {
  margin-bottom: auto;
}

.xterm .xterm-viewport {
  background: none;
}

.xterm .scrollbar.vertical .slider {
  left: auto !important;
  right: -5px;
  width: 3px !important;
  border-radius: 2px;
}

.overlay {
  position: absolute;
  inset: 0;
  z-index: 2;
  overflow: hidden;
  pointer-events: none;
}

.overlay > div {
  position: absolute;
  box-sizing: border-box;
}

.guess > div {
  display: flex;
  align-items: center;
  background: var(--background);
  color: var(--foreground);
  white-space: pre;
}

.guess .unconfirmed {
  text-decoration: underline dotted var(--accent);
  text-underline-offset: 2px;
}

.guess .cursor {
  background: var(--accent);
  color: var(--background);
}

.matches > div::before {
  content: '';
  position: absolute;
  inset: 0;
  background: var(--match);
  opacity: 0.3;
}

.matches .current {
  border: 1px solid var(--match);
}

.handle {
  position: fixed;
  top: -12px;
  left: -22px;
  z-index: 20;
  width: 44px;
  height: 44px;
  background: radial-gradient(circle at 22px 20px, var(--accent) 8px, transparent 9px);
}

/* A handle being dragged must stay in the layout, or it would lose its pointer. */
.handle[hidden] {
  display: block;
  visibility: hidden;
}
