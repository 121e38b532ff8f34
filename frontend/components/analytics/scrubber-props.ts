export interface ScrubberProps {
  label: string;
  /** The chosen point, and what a screen reader says of it. */
  index: number;
  text: string;
  count: number;
  width: number;
  /** The index may lie outside the points. */
  onChoose: (index: number) => void;
}
