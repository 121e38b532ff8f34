import { useEffect, useState } from 'react';

const CONTROL = '[tabindex="0"]';

/** The element, its neighbours, then its parent with its neighbours, and so on outwards. */
const surroundingsOf = (element: Element | null): (Element | null)[] =>
  element
    ? [element, element.nextElementSibling, element.previousElementSibling, ...surroundingsOf(element.parentElement)]
    : [];

/** Where the keyboard last was. The browser forgets it as soon as a button is busy. */
let lastPlace: (Element | null)[] = [];
document.addEventListener('focusin', () => (lastPlace = surroundingsOf(document.querySelector(':focus-visible'))));

function focusNearest(place: typeof lastPlace) {
  for (const element of place) {
    if (document.activeElement !== document.body) return;
    const control = element?.matches(CONTROL) ? element : element?.querySelector(CONTROL);
    if (control instanceof HTMLElement) control.focus({ preventScroll: true });
  }
}

/** When its layer closes and nothing takes the focus, gives it to the opener, or to the nearest control that is left. */
export function FocusReturn() {
  const [place] = useState(lastPlace);
  useEffect(() => () => queueMicrotask(() => focusNearest(place)), [place]);
  return null;
}
