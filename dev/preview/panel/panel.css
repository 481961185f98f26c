@import '../fonts.css';

:root {
  color-scheme: light dark;
  --line: color-mix(in srgb, CanvasText 14%, Canvas);
  --soft: color-mix(in srgb, CanvasText 64%, Canvas);
  --backdrop: color-mix(in srgb, CanvasText 6%, Canvas);
  font:
    14px/1.4 PretendardStd-Regular,
    sans-serif;
  background: var(--backdrop);
}

* {
  box-sizing: border-box;
  margin: 0;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
}

iframe {
  box-sizing: content-box;
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  display: grid;
  align-content: start;
  gap: 20px;
  overflow-y: auto;
  scrollbar-width: thin;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
}

header img {
  width: 56px;
  border-radius: 13px;
}

section {
  display: grid;
  gap: 8px;
}

h1,
h2,
strong,
button {
  font-family: PretendardStd-SemiBold, sans-serif;
  font-weight: normal;
}

h1 {
  font-size: 18px;
}

h2 {
  color: var(--soft);
  font-size: 12px;
  letter-spacing: 0.3px;
  text-transform: uppercase;
}

p {
  color: var(--soft);
  font-size: 13px;
}

[role='alert'] {
  color: light-dark(firebrick, salmon);
}

ul {
  padding: 0;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: Canvas;
}

ul:empty {
  display: none;
}

li,
label {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

li {
  padding: 8px 12px;
  overflow-wrap: anywhere;
}

li + li {
  border-top: 1px solid var(--line);
}

button,
select,
input:not([type='checkbox']) {
  flex: none;
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: Canvas;
  font-size: 13px;
}

button:hover {
  border-color: var(--soft);
  cursor: pointer;
}

[role='switch'] {
  width: 36px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle, Canvas 7.5px, transparent 8.5px) left /
    22px no-repeat color-mix(in srgb, CanvasText 42%, Canvas);
  appearance: none;
  cursor: pointer;
}

[role='switch']:checked {
  background-color: CanvasText;
  background-position: right;
}

select {
  margin-block: -4px;
  font-family: inherit;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

aside .controls > input {
  flex: 1;
  min-width: 0;
  font-family: inherit;
}

.inbox {
  max-height: 190px;
  overflow-y: auto;
  white-space: pre-line;
}

@media (width >= 860px) {
  iframe {
    width: 390px;
    min-width: 0;
    height: 844px;
    max-height: calc(100dvh - 56px);
    border: 12px solid black;
    border-radius: 36px;
    box-shadow:
      0 0 0 2px var(--line),
      0 24px 60px rgb(0 0 0 / 25%);
  }

  iframe[data-size='narrow'] {
    width: 320px;
    height: 568px;
  }

  iframe[data-size='tablet'] {
    width: 820px;
    height: 1180px;
  }

  aside {
    flex: none;
    width: 360px;
    max-height: min(868px, 100dvh - 32px);
  }

  .panel-toggle {
    display: none;
  }
}

@media (width < 860px) {
  aside {
    position: fixed;
    inset: 0;
    padding: 20px 28px;
    background: var(--backdrop);
  }

  aside[data-open='false'],
  .screen-size {
    display: none;
  }

  .panel-toggle {
    position: fixed;
    top: 45%;
    right: 0;
    padding: 14px 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: var(--soft);
    color: Canvas;
    line-height: 18px;
    writing-mode: vertical-rl;
  }
}
