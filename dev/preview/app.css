@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/*
 * A covered screen keeps its size, as on a phone. Under the navigator's
 * display: none, a list measures its rows as empty and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A drawing is laid out like any other view, as on a phone. */
svg {
  position: relative;
  flex-shrink: 0;
}

/* Text fields draw their own focus border, as on a phone. */
input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Stand-ins for the sheets that a phone's system draws. */
dialog[open] {
  width: calc(100% - 32px);
  margin: auto auto 16px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  font:
    15px/1.4 system-ui,
    sans-serif;
  color-scheme: light dark;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

dialog h2 {
  margin: 0 0 4px;
  font-size: 17px;
  font-weight: 600;
}

dialog button {
  width: 100%;
  min-height: 44px;
  margin-top: 12px;
  border: 1px solid GrayText;
  border-radius: 10px;
}
