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

/* As on a phone, a screen behind another keeps its layout. */
#root [style*='display: none']:has(main) {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none !important;
}
