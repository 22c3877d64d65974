/* A phone draws neither a focus outline inside an input nor a permanent scrollbar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/*
 * A browser resolves an SVG id to its first occurrence, and cannot paint a gradient that lies in a
 * `display: none` subtree. Covered screens share artwork with the top one, so they stay laid out.
 */
div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

clipPath * {
  visibility: visible;
}
