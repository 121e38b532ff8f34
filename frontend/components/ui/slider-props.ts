export interface SliderProps {
  label: string;
  value: number;
  /** The value in words, such as "80%", for screen readers. */
  valueText: string;
  min?: number;
  max: number;
  step: number;
  /** Called all through a drag. */
  onChange?: (value: number) => void;
  /** Called once, when a drag or a key press ends. */
  onCommit: (value: number) => void;
  disabled?: boolean;
}
