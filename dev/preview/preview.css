@font-face {
  font-family: NotoSans-Regular;
  src: url('../../src/assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: NotoSans-Medium;
  src: url('../../src/assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: NotoSans-SemiBold;
  src: url('../../src/assets/fonts/NotoSans-SemiBold.ttf');
}

@font-face {
  font-family: NotoSans-Bold;
  src: url('../../src/assets/fonts/NotoSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #000;
}

#root {
  display: flex;
}

/* A phone draws no scrollbars, focus outlines or tap highlights, and selects only input text. */
* {
  scrollbar-width: none;
  outline: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  user-select: none;
}

.gradient {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  pointer-events: none;
}

.date-time-input {
  align-self: center;
  box-sizing: border-box;
  height: 56px;
  margin: 8px 0;
  padding: 0 20px;
  border: 1px solid light-dark(#dadde1, #2e3034);
  border-radius: 12px;
  background: light-dark(#e9ebed, #242629);
  color: light-dark(#111315, #fff);
  font: 22px NotoSans-SemiBold;
  font-variant-numeric: tabular-nums;
}
