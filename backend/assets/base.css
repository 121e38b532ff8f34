* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
body {
  color: var(--text);
  font:
    400 15px/1.5 Mynah,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
  -webkit-text-size-adjust: 100%;
}
ol,
ul {
  list-style: none;
}
a,
button {
  color: inherit;
  font: inherit;
  text-decoration: none;
  -webkit-tap-highlight-color: transparent;
}
button {
  border: 0;
  background: none;
  cursor: pointer;
}
a:active,
button:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
svg {
  display: block;
  flex: none;
}
.lucide {
  width: 18px;
  height: 18px;
}
.cover {
  display: block;
  flex: none;
  height: auto;
  aspect-ratio: 1;
  outline: 1px solid #8080802e;
  outline-offset: -1px;
  background: var(--border);
}
.label {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.accent {
  color: var(--accent);
  font-variant-numeric: tabular-nums;
}

/* Indian scripts stack marks above and below their letters, and join them. */
:root[data-indian] body .label,
:root[data-indian] body .now,
:root body [lang][data-indian] {
  letter-spacing: 0;
  line-height: 1.6;
}
:root body h1[lang][data-indian] {
  line-height: 1.45;
}
