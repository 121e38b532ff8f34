export interface DropZoneProps {
  onDrop: (files: File[]) => void;
}

/** Files are dropped only in a browser. A phone imports through its picker. */
export function DropZone(_props: DropZoneProps) {
  return null;
}
