import { useIsDesktop } from '@/hooks/useIsDesktop';
import { Conversation } from './Conversation';
import { Panes } from './Panes';

export const ThreadScreen = ({ id }: { id: string }) =>
  useIsDesktop() ? <Panes openId={id} /> : <Conversation key={id} id={id} />;
