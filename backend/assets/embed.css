body {
  background: var(--card);
}
main {
  display: flex;
  flex-direction: column;
  height: 100vh;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 14px;
}
.top {
  display: grid;
  flex: none;
  grid-template: 'cover words home' minmax(68px, auto) 'player player player' / auto 1fr auto;
  align-items: center;
  gap: 8px 12px;
  padding: 15px;
}
.cover {
  grid-area: cover;
  width: 64px;
  border-radius: 10px;
}
.words {
  grid-area: words;
}
.player {
  grid-area: player;
}
.label {
  overflow: hidden;
  font-size: 11px;
  letter-spacing: 0.5px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.now {
  font-size: 15px;
}
.home {
  display: grid;
  grid-area: home;
  place-items: center;
  align-self: start;
  width: 44px;
  height: 44px;
  margin: -11px;
  border-radius: 14px;
  outline-offset: -4px;
}
.trouble {
  position: absolute;
  inset: 0 0 0 56px;
  display: flex;
  align-items: center;
  margin: 0;
  padding-left: 10px;
  background: var(--card);
}
.trouble[hidden] {
  display: none;
}
.latest {
  overflow-y: auto;
  padding: 0 15px;
  border-top: 1px solid var(--border);
  scrollbar-color: var(--border) transparent;
  scrollbar-width: thin;
}
.latest li + li {
  border-top: 1px solid var(--border);
}
.latest a {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 44px;
  outline-offset: -2px;
  font-size: 14px;
  font-weight: 600;
}
.latest .lucide {
  width: 14px;
  height: 14px;
  color: var(--accent);
}
.latest a:hover,
.latest .playing {
  color: var(--accent);
}
.title {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.time {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}
@media (min-width: 520px) {
  .top {
    grid-template-areas: 'cover words home' 'cover player player';
    column-gap: 16px;
  }
  .cover {
    width: 128px;
  }
  .now {
    font-size: 19px;
    -webkit-line-clamp: 1;
  }
}
