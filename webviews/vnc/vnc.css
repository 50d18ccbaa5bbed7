.stage {
  position: fixed;
  inset: 0;
}

.picture {
  position: absolute;
  outline: 1px solid var(--outline);
  transition: opacity 160ms;
}

.picture:not([style]) {
  visibility: hidden;
}

.picture.frozen {
  opacity: 0.4;
}

/* noVNC follows a new size one frame late, which would make a pinch shake. */
.picture canvas {
  display: block;
  width: 100% !important;
  height: 100% !important;
}

.touch-ring {
  position: fixed;
  width: 56px;
  height: 56px;
  margin: -30px;
  border: 2px solid var(--accent);
  border-radius: 50%;
  opacity: 0;
  pointer-events: none;
}
