import { lengthOf, type Stretch } from '@mynah/core/audio/stretch';
import { clamp } from '@mynah/core/numbers';
import { useEffect, useEffectEvent, useState } from 'react';

/** A few words fill the screen. */
const CLOSEST_MS = 4000;

export const ZOOM_STEP = 4;

const shows = (view: Stretch, ms: number) => ms >= view.startMs - 1 && ms <= view.endMs + 1;

function fitted(whole: Stretch, startMs: number, lengthMs: number): Stretch {
  const length = clamp(lengthMs, CLOSEST_MS, lengthOf(whole));
  const start = clamp(startMs, whole.startMs, whole.endMs - length);
  return { startMs: start, endMs: start + length };
}

/** Which part of `whole` is on screen. */
export function useZoom(whole: Stretch) {
  const [wanted, setWanted] = useState<Stretch>();
  const viewOf = (stretch = whole) => fitted(whole, stretch.startMs, lengthOf(stretch));
  const change = (next: (view: Stretch) => Stretch) => setWanted((before) => next(viewOf(before)));
  const view = viewOf(wanted);
  return {
    whole,
    view,
    isZoomed: lengthOf(view) < lengthOf(whole) - 1,
    isClosest: lengthOf(view) <= CLOSEST_MS + 1,
    /** Leaves `aboutMs` at `share` of the way across. */
    zoomBy: (factor: number, aboutMs: number, share = 0.5) =>
      change((before) => {
        const length = lengthOf(fitted(whole, 0, lengthOf(before) / factor));
        return fitted(whole, aboutMs - length * share, length);
      }),
    panBy: (ms: number) => change((before) => fitted(whole, before.startMs + ms, lengthOf(before))),
    panTo: (startMs: number) => change((before) => fitted(whole, startMs, lengthOf(before))),
  };
}

export type Zoom = ReturnType<typeof useZoom>;

/** Brings a position back on screen, to `share` of the way across, whenever it moves off it. */
export function useKeptInView(zoom: Zoom, atMs: number, share?: number) {
  const reveal = useEffectEvent((ms: number) => {
    if (!shows(zoom.view, ms)) zoom.zoomBy(1, ms, share);
  });
  useEffect(() => reveal(atMs), [atMs]);
}

/** Between time and the screen, for a view drawn at this size. */
export function scaleOf(view: Stretch, width: number, height: number) {
  const msPerPx = lengthOf(view) / Math.max(width, 1);
  return {
    view,
    width,
    height,
    msPerPx,
    xOf: (ms: number) => (ms - view.startMs) / msPerPx,
    msAt: (x: number) => view.startMs + x * msPerPx,
    shows: (ms: number) => shows(view, ms),
  };
}

export type Scale = ReturnType<typeof scaleOf>;
