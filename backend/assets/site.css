body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--page);
}
main {
  flex: 1;
}
h1 {
  font-size: clamp(22px, 6.4vw, 46px);
  font-weight: 900;
  letter-spacing: -0.025em;
  line-height: 1.12;
  text-wrap: balance;
}
.long h1,
.of-episode h1 {
  font-size: clamp(20px, 5.6vw, 36px);
}
.column {
  width: 100%;
  max-width: 1040px;
  margin: 0 auto;
  padding-inline: 16px;
}
.bar {
  border-bottom: 1px solid var(--border);
  background: var(--bar);
}
.bar .column {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 60px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 44px;
  font-size: 18px;
  font-weight: 900;
  letter-spacing: -0.5px;
}
.button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--raised);
  font-size: 14px;
  font-weight: 700;
}
.button:hover,
.places a:hover {
  border-color: var(--accent);
}
.hero {
  border-bottom: 1px solid var(--border);
  background: var(--card);
}
.hero .column {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  padding-block: 24px;
}
.hero .cover {
  max-width: 30vw;
  border-radius: 20px;
}
/* A title with a word too long to stand beside the cover goes under it. */
.hero .words {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  gap: 6px;
  min-width: auto;
  max-width: 100%;
  overflow-wrap: break-word;
}
.hero.long .words,
.hero .words + * {
  flex-basis: 100%;
}
.hero .summary {
  font-size: inherit;
  -webkit-line-clamp: 3;
}
.byline {
  color: var(--accent);
  font-size: 16px;
  font-weight: 700;
}
.byline a {
  padding-block: 12px;
}
.badge {
  display: inline-block;
  margin-left: 4px;
  padding: 2px 8px;
  border-radius: 99px;
  background: var(--raised);
  font-size: 11px;
  letter-spacing: 0;
  text-transform: none;
}
.panes {
  display: grid;
  align-items: start;
  gap: 24px;
  padding-block: 24px;
}
.content {
  display: flex;
  flex-direction: column;
  gap: 32px;
}
h2.label {
  margin-bottom: 8px;
  color: var(--faint);
}
.places {
  display: flex;
  gap: 8px;
  margin: -4px -16px;
  padding: 4px 16px;
  overflow-x: auto;
  scrollbar-width: thin;
  scrollbar-color: var(--border) transparent;
}
.places li {
  flex: none;
}
.places a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  padding: 4px 14px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  font-size: 14px;
  font-weight: 600;
}
.places .lucide {
  width: 16px;
  color: var(--accent);
}
.deck {
  z-index: 1;
  display: grid;
  gap: 10px;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}
@media (min-height: 480px) {
  :root:has(.started) {
    scroll-padding-top: 160px;
  }
  .started .deck {
    position: sticky;
    top: 8px;
    box-shadow: 0 -10px 0 10px var(--page);
  }
}
.episodes {
  isolation: isolate;
}
.episodes li {
  position: relative;
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px 0;
  border-top: 1px solid var(--border);
}
.episodes .words {
  display: grid;
  flex: 1;
  gap: 4px;
}
.episodes .label {
  font-size: 11px;
  letter-spacing: 0.5px;
}
h3 {
  font-size: 16px;
  font-weight: 800;
  letter-spacing: -0.2px;
  line-height: 1.3;
}
h3 a::after {
  content: '';
  position: absolute;
  inset: 0 60px 0 0;
}
h3 a:hover,
.byline a:hover,
.prose a,
footer a:hover {
  text-decoration: underline;
  text-underline-offset: 3px;
}
.summary {
  display: -webkit-box;
  overflow: hidden;
  color: var(--secondary);
  font-size: 14px;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.episodes .disc {
  background: var(--raised);
}
.episodes .disc.playing {
  background: var(--accent);
  color: var(--onAccent);
}
.pager {
  display: flex;
  margin-top: 8px;
}
.pager [rel='next'] {
  margin-left: auto;
}
.prose {
  display: grid;
  gap: 12px;
  color: var(--secondary);
  line-height: 1.6;
}
.prose a {
  color: var(--accent);
}
.moments {
  display: grid;
  grid-template-columns: auto 1fr;
  column-gap: 12px;
}
.moments li,
.moments a {
  display: grid;
  grid-column: span 2;
  grid-template-columns: subgrid;
}
.moments li {
  border-top: 1px solid var(--border);
}
.moments a {
  align-items: baseline;
  padding: 12px 0;
  font-weight: 600;
}
.moments .accent {
  font-size: 13px;
  font-weight: 700;
}
.moments a:hover,
.reached:not(:has(+ .reached)) {
  color: var(--accent);
}
.transcript {
  max-height: min(480px, 70vh);
  overflow-y: auto;
  padding: 4px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
}
.transcript li {
  border: 0;
}
.transcript a {
  font-weight: 400;
}
.none {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 32px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  color: var(--secondary);
  text-align: center;
}
.none .disc {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  background: color-mix(in srgb, var(--accent) 14%, transparent);
  color: var(--accent);
}
.none .lucide {
  width: 24px;
  height: 24px;
}
.none strong {
  color: var(--text);
  font-size: 17px;
  font-weight: 800;
}
footer a {
  display: inline-block;
  padding: 13px 8px;
}
footer.column {
  padding-block: 12px 20px;
  color: var(--faint);
  font-size: 13px;
  text-align: center;
}
.missing {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 8px 16px;
  text-align: center;
  text-wrap: balance;
}
.missing h1 {
  font-size: 20px;
}
.missing p {
  color: var(--secondary);
  font-size: 14px;
}
.missing .mark,
.missing p {
  margin-bottom: 8px;
}
@media (max-height: 260px) {
  .missing .mark {
    display: none;
  }
}
@media (min-width: 760px) {
  .column {
    padding-inline: 32px;
  }
  .hero .column {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    gap: 0 36px;
    padding-block: 44px;
  }
  .hero .cover {
    border-radius: 28px;
  }
  .hero .cover:nth-last-child(3) {
    grid-row: span 2;
  }
  .hero .words:not(:last-child) {
    align-self: end;
  }
  .hero .words + * {
    grid-column: 2;
    align-self: start;
    margin-top: 8px;
  }
  .panes {
    grid-template: 'content side' / 1fr 240px;
    gap: 48px;
    padding-block: 32px;
  }
  .side {
    grid-area: side;
  }
  .places {
    flex-direction: column;
  }
}
