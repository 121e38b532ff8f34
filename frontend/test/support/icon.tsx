import { createElement } from 'react';

/** Stands for every Lucide icon. Each real one adds a tree of shapes for Jest to render and search. */
export default function Icon(props) {
  return createElement('LucideIcon', props);
}
