import { closeSocialPrompts, useSocialPrompts } from '@/stores/social-prompts';
import { DisplayNameSheet } from './DisplayNameSheet';
import { ReportSheet } from './ReportSheet';

export function SocialPrompts() {
  const { afterNaming, reporting } = useSocialPrompts();
  return (
    <>
      {afterNaming && <DisplayNameSheet open onSaved={afterNaming} onClose={closeSocialPrompts} />}
      {reporting && <ReportSheet subject={reporting} onClose={closeSocialPrompts} />}
    </>
  );
}
