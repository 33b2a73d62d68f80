/* Draws what iOS itself draws around the app: system bars, sheets, dialogs and notifications. */

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  overflow: clip;
  user-select: none;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* An icon keeps its size beside long text on iOS. */
svg {
  flex-shrink: 0;
}

/* A multiline text field grows with its text on iOS. */
textarea {
  field-sizing: content;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10;
  color: white;
  font: 17px Inter_600SemiBold;
  mix-blend-mode: difference;
  pointer-events: none;
}
.system-bars time {
  position: absolute;
  top: 19px;
  left: 54px;
}
.system-bars .battery {
  position: absolute;
  top: 23px;
  right: 34px;
  width: 25px;
  height: 12px;
  border-radius: 4px;
  background: white;
}
.system-bars .home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 70px);
  width: 140px;
  height: 5px;
  border-radius: 3px;
  background: white;
}
.dynamic-island {
  position: fixed;
  top: 11px;
  left: calc(50% - 62px);
  z-index: 10;
  width: 124px;
  height: 37px;
  border-radius: 19px;
  background: black;
  pointer-events: none;
}

/* The browser's stack shows a sheet as a full screen and hides the screen behind it. */
div:has(+ div [data-testid$='-sheet']):not([data-testid$='-sheet'] *) {
  display: flex !important;
}
div:has([data-testid$='-sheet']) {
  background-color: transparent !important;
}
div:has(> [data-testid$='-sheet']) {
  justify-content: flex-end;
  padding-top: 69px;
  background-color: rgb(0 0 0 / 55%) !important;
}
[data-testid$='-sheet'] {
  border-radius: 32px 32px 0 0 !important;
}
[data-testid='bottom-sheet'] {
  padding-bottom: 30px !important;
}
/* A phone with a home button has smaller safe areas. */
@media (max-height: 667px) {
  div:has(> [data-testid$='-sheet']) {
    padding-top: 40px;
  }
  [data-testid='bottom-sheet'] {
    padding-bottom: 0 !important;
  }
}

.system-dialog {
  width: 270px;
  padding: 18px;
  border: 0;
  border-radius: 28px;
  font: 15px Inter_400Regular;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}
.system-dialog form {
  display: grid;
  gap: 8px;
}
.system-dialog h2 {
  margin: 4px 6px 0;
  font: 17px Inter_600SemiBold;
}
.system-dialog p {
  margin: 0 6px 8px;
  opacity: 0.75;
  white-space: pre-line;
}
.system-dialog :is(button, input) {
  min-height: 46px;
  padding: 0 16px;
  border: 0;
  border-radius: 23px;
  background: rgb(128 128 128 / 20%);
  font: 16px Inter_500Medium;
  outline: none;
}
.system-dialog .destructive {
  color: #ff453a;
}

.system-date-picker {
  position: relative;
  display: grid;
  place-content: center stretch;
  align-self: center;
  color: CanvasText;
  font: 17px/34px Inter_400Regular;
  text-align: center;
  white-space: pre;
}
.system-date-picker span:is(:only-of-type, :nth-of-type(3)) {
  padding: 0 12px;
  border-radius: 17px;
  background: rgb(128 128 128 / 20%);
}
.system-date-picker.spinner {
  width: 320px;
  height: 216px;
  font-size: 21px;
  word-spacing: 6px;
  mask-image: linear-gradient(
    transparent 6%,
    rgb(0 0 0 / 45%) 42%,
    black 42% 58%,
    rgb(0 0 0 / 45%) 58%,
    transparent 94%
  );
}
.system-date-picker input {
  position: absolute;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.system-notification {
  position: fixed;
  top: 56px;
  left: 8px;
  z-index: 9;
  display: grid;
  width: calc(100% - 16px);
  padding: 14px 16px 14px 64px;
  border: 0;
  border-radius: 24px;
  background: light-dark(rgb(250 250 250 / 92%), rgb(52 52 54 / 92%));
  backdrop-filter: blur(20px);
  box-shadow: 0 8px 32px rgb(0 0 0 / 25%);
  font: 15px / 20px Inter_400Regular;
  text-align: left;
  cursor: pointer;
  animation: notification-entry 250ms ease-out;
}
.system-notification strong {
  font: 15px / 20px Inter_600SemiBold;
}
/* The app icon. */
.system-notification::before {
  content: '';
  position: absolute;
  top: calc(50% - 19px);
  left: 14px;
  width: 38px;
  height: 38px;
  border-radius: 9px;
  background: radial-gradient(circle, #ff5233 10px, #0d0c0b 10.5px);
}
@keyframes notification-entry {
  from {
    translate: 0 -130px;
  }
}

/* The thumb of a switch is white on iOS. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
