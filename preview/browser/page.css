html,
body,
#root {
  height: 100%;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
  max-width: var(--phone-width);
  margin: auto;
}

:root {
  color-scheme: light dark;
}

/* As on a phone, scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* As on a phone, a screen is laid out by itself, and keeps its layout behind another. */
#root main {
  contain: strict;
}

#root div[style*='display: none'] {
  display: flex !important;
}

.tab {
  position: absolute;
  inset: 0;
  display: flex;
}

.tab.away {
  left: -20000px;
  right: 20000px;
}
