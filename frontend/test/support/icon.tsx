import { createElement } from 'react';

/** Stands for every Lucide icon. Their paths would be a third of all that Jest renders and searches. */
export default function Icon(props) {
  return createElement('LucideIcon', props);
}
