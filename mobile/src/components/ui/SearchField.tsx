import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from '../../context/LanguageContext';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** The accessible name and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder = label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      action={
        props.value !== '' && (
          <IconButton
            icon={X}
            variant="plain"
            color="secondaryText"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
