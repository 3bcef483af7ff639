/* What a phone's system would draw around the app. */
:root {
  color-scheme: light dark;
  --page: light-dark(#f3f6f8, #090e13);
  --card: light-dark(#ffffff, #111922);
  --raised: light-dark(#e6edf1, #1a2530);
  --line: light-dark(#d3dde3, #263441);
  --ink: light-dark(#14212b, #e4edf3);
  --soft: light-dark(#44566a, #a3b3c2);
  --accent: light-dark(#0b6f6b, #4fd1c5);
  --on-accent: light-dark(#ffffff, #04211f);
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: var(--page);
}
#root {
  display: flex;
}
#root div {
  scrollbar-width: none;
}
/* A phone draws no focus outline around a text input. */
:is(input, textarea)[dir] {
  outline: none;
}
/* On a phone a covered screen keeps its layout. Without one, its lists measure their rows as 0. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.system {
  box-sizing: border-box;
  color: var(--ink);
  font:
    15px/1.35 Inter_400Regular,
    system-ui,
    sans-serif;
}
.system :is(h1, h2, h3, strong, footer button) {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-synthesis: none;
}
.system small {
  color: var(--soft);
  font-size: 12px;
}
:where(.system) button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.system button:active {
  opacity: 0.6;
}
.system button:disabled {
  opacity: 0.3;
  cursor: default;
}
.system footer {
  display: flex;
  justify-content: flex-end;
}
.system footer button {
  padding: 0 16px;
  color: var(--accent);
  font-weight: 600;
}

.banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 8px 32px #0005;
  animation: banner-in 220ms ease-out;
}
.banner-text {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 12px 16px 0;
  text-align: start;
}
@keyframes banner-in {
  from {
    transform: translateY(-110%);
  }
}

.picker {
  width: 340px;
  max-width: calc(100vw - 16px);
  padding: 0;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--card);
}
.picker::backdrop {
  background: #0007;
}
.picker form {
  display: grid;
  gap: 8px;
  padding: 20px 16px 8px;
}
.picker h2 {
  margin: 0 4px;
  color: var(--soft);
  font-size: 14px;
}
.picker input {
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  outline-color: var(--accent);
  background: var(--raised);
  color: inherit;
  font: inherit;
  font-size: 22px;
}
.picker-month {
  display: grid;
  grid-template-columns: 1fr 44px 44px;
  align-items: center;
  padding-left: 8px;
}
.picker-month button {
  color: var(--accent);
  font-size: 26px;
}
.picker-days {
  display: grid;
  grid-template: 20px repeat(6, 44px) / repeat(7, 1fr);
  text-align: center;
}
.picker-days [aria-pressed='true'] {
  border-radius: 22px;
  background: var(--accent);
  color: var(--on-accent);
}

/* The delay hides the notice during a reload, while the old page lets go of the database. */
.other-tab {
  margin: auto;
  padding: 32px;
  text-align: center;
  animation: unseen 600ms;
}
.other-tab h1 {
  font-size: 20px;
}
@keyframes unseen {
  from,
  to {
    visibility: hidden;
  }
}
