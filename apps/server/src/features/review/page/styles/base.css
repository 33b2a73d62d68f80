@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/bricolage-grotesque/bricolage-grotesque-latin-700-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/inter/inter-latin-400-normal.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/inter/inter-latin-600-normal.woff2');
}

/* The app's dark theme. */
:root {
  color-scheme: dark;
  --background: #0d0c0b;
  --surface: #1a1817;
  --surface-raised: #292624;
  --separator: #383431;
  --text-primary: #f7f3ee;
  --text-secondary: #b8b0a8;
  --text-tertiary: #99918a;
  --text-on-fill: #140f0c;
  --accent: #ff5233;
  --success: #5fd896;
  --warning: #ffbe55;
  --danger: #ff85a1;
  --author-color: #dccdb4;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--text-primary);
  outline-offset: 2px;
}
body {
  background: var(--background);
  color: var(--text-primary);
  font:
    0.9375rem/1.35 Inter,
    system-ui,
    sans-serif;
  letter-spacing: -0.1px;
  -webkit-text-size-adjust: 100%;
}
h1,
h2 {
  font-family: 'Bricolage Grotesque', system-ui, sans-serif;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
strong {
  font-weight: 600;
}
button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}
button:active {
  opacity: 0.7;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 999px;
  background: var(--surface-raised);
  font-weight: 600;
}
.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.avatar {
  display: grid;
  place-items: center;
  width: var(--avatar-size, 32px);
  height: var(--avatar-size, 32px);
  border-radius: 50%;
  background: var(--author-color);
  color: var(--text-on-fill);
  font:
    700 calc(var(--avatar-size, 32px) * 0.44) / 1 'Bricolage Grotesque',
    system-ui,
    sans-serif;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(1.15);
  }
}
