import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Prose } from '@/components/ui/Prose';
import { ResultCard } from './ResultCard';

interface Props {
  text: string;
  /** What the field holds now. */
  typed: string;
  onUse: (notes: string) => void;
  onDiscard: () => void;
}

export function SuggestedNotes({ text, typed, onUse, onDiscard }: Props) {
  const { t } = useTranslation();
  const use = { label: t(typed ? 'ai.replace' : 'ai.use'), onPress: () => onUse(text) };
  const add = { label: t('ai.addBelow'), onPress: () => onUse(`${typed}\n\n${text}`) };
  return (
    <ResultCard
      badge={{ label: t('ai.suggestion'), color: 'accent', icon: Sparkles }}
      removal={{ icon: X, label: t('ai.discard'), onPress: onDiscard }}
      actions={typed ? [{ ...use, variant: 'secondary' }, add] : [use]}
    >
      <Prose text={text} />
    </ResultCard>
  );
}
