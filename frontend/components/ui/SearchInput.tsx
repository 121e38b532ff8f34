import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

type Props = InputProps & { value: string; onChangeText: (text: string) => void };

const overBorder = { marginVertical: -1 };

export function SearchInput(props: Props) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon={X}
      iconSize={16}
      label={t('common.clear')}
      style={overBorder}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      icon={Search}
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={props.value !== '' && clear}
      {...props}
    />
  );
}
