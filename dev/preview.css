html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* Inter stands in for the phone's system font. A phone draws no scroll bars or focus outlines. */
#root * {
  font-family: 'Inter Variable', sans-serif;
  scrollbar-width: none;
}

#root input {
  outline: none;
}

@media (min-width: 600px) {
  body:not(.fullscreen) {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #8b8a91;
  }

  body:not(.fullscreen) #root {
    width: 393px;
    max-height: 852px;
    border-radius: 28px;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

/* LegendList's browser build clips each row to its cell. On a phone a row can move out of it. */
div:has(> [data-testid='reorderable-row']) {
  contain: none !important;
}
