import type { Person, ReportSubject } from '@mynah/core/api/moderation';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { i18n } from '@/locales';
import { askToBlock, startReport } from '@/services/social/safety';
import { copyText } from '@/utils/clipboard';
import { nameOf } from '@/utils/people';

export const copyAction = (text: string): MenuAction => ({
  label: i18n.t('social.copyText'),
  icon: Copy,
  onPress: () => void copyText(text),
});

export const reportAction = (kind: ReportSubject['kind'], subjectId: string): MenuAction => ({
  label: i18n.t(`safety.report.${kind}`),
  icon: Flag,
  onPress: () => startReport({ kind, subjectId }),
});

export const blockAction = (person: Person): MenuAction => ({
  label: i18n.t('safety.blockPerson', { name: nameOf(person) }),
  icon: Ban,
  destructive: true,
  onPress: () => askToBlock(person),
});
