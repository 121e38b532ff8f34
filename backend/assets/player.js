/* global document, MediaMetadata */
// The player of the microsite and the embed. Its markup is in src/pages/site/player.ts.
const SPEEDS = [1, 1.25, 1.5, 1.75, 2, 0.5, 0.75];

const one = (selector) => document.querySelector(selector);
const all = (selector) => [...document.querySelectorAll(selector)];
const clock = (seconds) => new Date(seconds * 1000).toISOString().replace(/^.{11}0(0:0?)?|\..*/g, '');

function onPress(link, act) {
  link.setAttribute('role', 'button');
  const press = (event) => {
    event.preventDefault();
    act(link.dataset);
  };
  link.addEventListener('click', press);
  link.addEventListener('keydown', (event) => event.key === ' ' && press(event));
}

function startPlayer(player) {
  const [audio, seek, toggle, speed] = ['audio', '.track input', '.toggle', '.speed'].map(one);
  const [episodes, moments] = ['[data-audio]', '[data-at]'].map(all);
  const words = JSON.parse(player.dataset.words);
  let isDragging = false;

  function drawButton(button, isPlaying, title = '') {
    button.classList.toggle('playing', isPlaying);
    button.setAttribute('aria-label', `${isPlaying ? words.pause : words.play} ${title}`.trim());
  }

  function drawState() {
    const isPlaying = !audio.paused && !audio.error;
    drawButton(toggle, isPlaying);
    toggle.classList.toggle('waiting', isPlaying && audio.readyState < audio.HAVE_FUTURE_DATA);
    for (const row of episodes) drawButton(row, isPlaying && row.dataset.audio === audio.src, row.dataset.title);
    one('.trouble').hidden = !audio.error;
  }

  function drawPosition() {
    if (!isDragging) seek.value = Math.floor(audio.currentTime);
    seek.style.setProperty('--played', `${(100 * seek.value) / seek.max}%`);
    const position = words.positionOf.replace('{position}', clock(seek.value)).replace('{length}', clock(seek.max));
    seek.setAttribute('aria-valuetext', position);
    one('.elapsed').textContent = clock(seek.value);
    for (const link of moments)
      link.parentNode.classList.toggle('reached', link.dataset.at <= audio.currentTime + 0.05);
  }

  function play() {
    if (audio.error) {
      audio.load();
      audio.currentTime = seek.value;
    }
    audio.play().catch(drawState);
  }

  const playOrPause = () => (audio.paused || audio.error ? play() : audio.pause());

  function goTo(seconds) {
    isDragging = false;
    audio.currentTime = Math.min(Math.max(seconds, 0), seek.max);
    drawPosition();
  }

  function choose(episode) {
    if (episode.audio === audio.src) return playOrPause();
    Object.assign(audio, { src: episode.audio, title: episode.title });
    Object.assign(one('.now'), { href: episode.page, textContent: episode.title });
    seek.max = episode.seconds;
    one('.length').textContent = clock(episode.seconds);
    goTo(0);
    play();
  }

  function playFrom({ at }) {
    goTo(at);
    play();
  }

  function nextSpeed() {
    const rate = SPEEDS[(SPEEDS.indexOf(audio.playbackRate) + 1) % SPEEDS.length];
    Object.assign(audio, { defaultPlaybackRate: rate, playbackRate: rate });
    speed.textContent = `${rate}×`;
    speed.setAttribute('aria-label', `${words.speed}: ${rate}×`);
  }

  function announce() {
    document.body.classList.add('started');
    if (!navigator.mediaSession) return;
    const { show: artist, cover: src } = player.dataset;
    navigator.mediaSession.metadata = new MediaMetadata({ title: audio.title, artist, artwork: [{ src }] });
  }

  for (const event of ['play', 'playing', 'waiting', 'pause', 'error']) audio.addEventListener(event, drawState);
  audio.addEventListener('play', announce);
  audio.addEventListener('timeupdate', drawPosition);
  toggle.addEventListener('click', playOrPause);
  speed.addEventListener('click', nextSpeed);
  seek.addEventListener('change', () => goTo(seek.value));
  seek.addEventListener('pointerup', () => isDragging && goTo(seek.value));
  seek.addEventListener('input', () => {
    isDragging = true;
    drawPosition();
  });
  for (const skip of all('.skip')) skip.addEventListener('click', () => goTo(audio.currentTime + +skip.dataset.skip));
  for (const link of episodes) onPress(link, choose);
  for (const link of moments) onPress(link, playFrom);
}

document.documentElement.classList.add('scripted');
document.addEventListener('DOMContentLoaded', () => {
  const days = new Intl.DateTimeFormat(document.documentElement.lang, { dateStyle: 'medium', numberingSystem: 'latn' });
  for (const time of all('time')) time.textContent = days.format(new Date(time.dateTime));
  all('.player').forEach(startPlayer);
});
