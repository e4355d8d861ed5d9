import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Chip, OptionSheet, type Option, type QueryState } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';

interface FilterChipProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  /** Names a `value` that `options` may not contain. */
  valueLabel?: string;
  /** The source of `options`, for the loading and error states. */
  query?: QueryState<unknown>;
  onChange: (value: Value | undefined) => void;
  onSearch?: (searchTerm: string) => void;
}

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  valueLabel,
  query,
  onChange,
  onSearch,
}: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedLabel = valueLabel ?? options.find((option) => option.value === value)?.label;

  function closeSheet() {
    sheet.close();
    onSearch?.('');
  }

  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        selected={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={options.length > 0 ? [{ value: null, label: t('common.all') }, ...options] : []}
          query={query}
          value={value ?? null}
          onChange={(newValue) => onChange(newValue ?? undefined)}
          onSearch={onSearch}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
