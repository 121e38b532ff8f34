.player {
  position: relative;
  container-type: inline-size;
}
.player audio {
  display: block;
  width: 100%;
  height: 52px;
}
.controls,
.scripted .player audio {
  display: none;
}
.scripted .controls {
  display: flex;
  align-items: center;
}
.now {
  display: -webkit-box;
  overflow: hidden;
  font-size: 16px;
  font-weight: 800;
  letter-spacing: -0.2px;
  line-height: 1.35;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
a.now:hover {
  text-decoration: underline;
}
.disc {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}
.toggle {
  width: 52px;
  height: 52px;
  background: var(--button, var(--accent));
  color: var(--onAccent);
}
.toggle .lucide {
  width: 22px;
  height: 22px;
}
.lucide-play,
.lucide-pause {
  fill: currentColor;
}
.lucide-pause,
.playing .lucide-play {
  display: none;
}
.playing .lucide-pause {
  display: block;
}
.waiting::after {
  content: '';
  position: absolute;
  inset: 3px;
  border: 2px solid transparent;
  border-top-color: currentColor;
  border-radius: 50%;
}
@media (prefers-reduced-motion: no-preference) {
  .waiting::after {
    animation: turn 0.9s linear infinite;
  }
}
@keyframes turn {
  to {
    rotate: 1turn;
  }
}
.track {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: space-between;
  margin: 0 8px 0 14px;
  color: var(--secondary);
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}
.track span {
  pointer-events: none;
}
.elapsed {
  color: var(--text);
  font-weight: 700;
}
.track input {
  width: 100%;
  height: 44px;
  margin: -6px 0 -12px;
  border-radius: 6px;
  outline-offset: -8px;
  background: linear-gradient(to right, var(--accent) var(--played, 0%), var(--border) 0) center / 100% 4px no-repeat;
  cursor: pointer;
  appearance: none;
}
.track input::-webkit-slider-thumb {
  width: 14px;
  height: 14px;
  border-radius: 50%;
  background: var(--accent);
  box-shadow: none;
  appearance: none;
}
.track input::-moz-range-thumb {
  width: 14px;
  height: 14px;
  border: 0;
  border-radius: 50%;
  background: var(--accent);
}
.skip,
.speed {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 3px;
  width: 48px;
  height: 44px;
  border-radius: 10px;
  color: var(--secondary);
  font-size: 12px;
  font-weight: 700;
}
.speed {
  width: 44px;
  font-size: 13px;
}
.skip:hover,
.speed:hover {
  color: var(--text);
}
.trouble {
  margin-top: 8px;
  font-size: 12px;
  font-weight: 600;
}
@container (width < 400px) {
  .forward {
    display: none;
  }
}
@container (width < 290px) {
  .back {
    display: none;
  }
}
