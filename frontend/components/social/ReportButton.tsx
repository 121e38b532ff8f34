import type { Role } from '@mynah/core/roles';
import { IconButton } from '@/components/ui/IconButton';
import { reportAction } from './menu-actions';

/** For the header of a show or an episode. Those who work on it get none. */
export function ReportButton({ kind, subject }: { kind: 'show' | 'episode'; subject: { id: string; role: Role } }) {
  const { label, icon, onPress } = reportAction(kind, subject.id);
  return subject.role === 'listener' && <IconButton icon={icon} label={label} onPress={onPress} />;
}
