import { layer, several, type Kit, type Sound } from '../render/design';

const RINGING_SECONDS = 0.08;

/** Passes a sound through a body, which keeps only its own resonances. */
export function resonate(sound: Sound, ...resonances: [hz: number, q: number, db: number][]) {
  const padded = sound.slice(0, sound.seconds + RINGING_SECONDS);
  return layer(resonances.map(([hz, q, db]) => padded.bandpass(hz, q).gain(db))).normalised();
}

/** The instant at which two hard things meet. */
export const click = ({ noise }: Kit, hz: number, seconds = 0.02) =>
  noise(seconds).struck(0.0002).bandpass(hz, 1.4).normalised();

/** Rings at these multiples of `hz`, a little differently each time. `damping` is how much sooner high ones die. */
function ringing({ modes, random }: Kit, hz: number, seconds: number, ratios: number[], damping: number) {
  const partials = ratios.map((ratio) => {
    const tuning = ratio === 1 ? 1 : 1 + random.around(0.06);
    // Partials that all began in step would add up to a spike, which no real object makes.
    return modes([hz * ratio * tuning, seconds / ratio ** damping, random.around(5) - 3 * Math.log2(ratio)])
      .shape(random.pick([-1, 1]))
      .at(random.between(0, 0.0015));
  });
  return layer(partials)
    .highpass(hz * 0.6)
    .normalised();
}

export const wood = (kit: Kit, hz: number, seconds = 0.1) =>
  layer(
    ringing(kit, hz, seconds, [1, 1.6, 2.3, 3.1, 4.3, 5.9], 0.6),
    kit
      .noise(seconds * 0.8)
      .struck(0.0004)
      .bandpass(hz * 3, 0.8)
      .lowpass(hz * 14)
      .normalised()
      .gain(-4),
  ).normalised();

const PLATE = several(16, (index) => (1 + index * 0.47) ** 1.15);

/** A pan, a gate or a tool: many partials, none in tune with another. */
export const metal = (kit: Kit, hz: number, seconds: number) =>
  layer(ringing(kit, hz, seconds, PLATE, 0.45), click(kit, Math.min(hz * 5, 7000), 0.04).gain(-8)).normalised();

/** Glass, china or a coin: a few clear partials, far apart. */
export const clink = (kit: Kit, hz: number, seconds = 0.15) =>
  layer(ringing(kit, hz, seconds, [1, 1.72, 2.4, 3.8], 0.8), click(kit, 7000, 0.008).gain(-9)).normalised();

/** A dome of brass or steel. It is never quite round, so its partials come in pairs that beat. */
export function bell(kit: Kit, hz: number, seconds: number) {
  const partials = [1, 2.63, 4.81, 7.4].flatMap((ratio, index) => {
    const [decay, db] = [seconds / (1 + index * 0.7), kit.random.around(3) - 5 * index];
    return [[hz * ratio, decay, db] as const, [hz * ratio + 2.3 * (index + 1), decay, db - 7] as const];
  });
  return layer(kit.modes(...partials).normalised(), click(kit, 5500, 0.015).gain(-10)).highpass(hz * 0.6);
}

/** Something heavy and soft landing. */
export const thud = ({ tone, noise }: Kit, hz: number, seconds = 0.25) =>
  layer(
    tone(seconds, (at) => hz * (1 + 0.8 * Math.exp(-at * 45))).struck(0.002),
    noise(seconds * 0.7, 'pink')
      .struck()
      .lowpass(hz * 9)
      .normalised()
      .gain(-5),
  )
    .drive(1.6)
    .normalised();

/** A sprung catch, which rides over its keeper and drops home. */
export const latch = (kit: Kit, hz: number) =>
  layer(
    metal(kit, hz * 1.3, 0.04).gain(-7),
    metal(kit, hz, 0.08).at(0.03),
    wood(kit, hz / 4, 0.07)
      .gain(-4)
      .at(0.031),
  );

/** A clock's escapement, heard through its case. The tock is lower than the tick. */
export const tick = (kit: Kit, beat: number, caseHz: number) =>
  layer(
    wood(kit, caseHz * (beat % 2 ? 0.8 : 1), 0.11),
    metal(kit, beat % 2 ? 1750 : 2150, 0.06).gain(-7),
    click(kit, 4200).gain(-14).at(0.022),
  );
