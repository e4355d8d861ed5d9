import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/LanguageContext';
import { spacing } from '../../theme';
import { matchesSearchTerm } from '../../utils/matchesSearchTerm';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { IsolatedList } from './IsolatedList';
import { ListItem } from './ListItem';
import type { ChoiceProps, OptionValue } from './options';
import { QueryView, type QueryState } from './QueryView';
import { SearchField } from './SearchField';
import { Separator } from './Separator';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface OptionSheetProps<Value extends OptionValue> extends Omit<
  ChoiceProps<Value>,
  'label' | 'disabled'
> {
  title: string;
  /** Also called after `onChange`. */
  onClose: () => void;
  /** For a search on the server: receives the search term, and `options` is shown unfiltered. */
  onSearch?: (searchTerm: string) => void;
  /** The source of `options`, for the loading and error states. */
  query?: QueryState<unknown>;
}

export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
  onSearch,
  query,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [searchTerm, setSearchTerm] = useState('');
  const isSearchable = Boolean(onSearch) || options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const localTerm = onSearch ? '' : searchTerm;
  const matches = useMemo(
    () =>
      options.filter(({ label, description = '' }) =>
        matchesSearchTerm([label, description], localTerm),
      ),
    [options, localTerm],
  );
  const emptyState = (
    <EmptyState icon={SearchX} title={t(searchTerm ? 'common.noMatches' : 'common.noOptions')} />
  );

  return (
    <Sheet title={title} onClose={onClose} scrollable={false} fullHeight={isSearchable}>
      {isSearchable && (
        <View style={styles.inset}>
          <SearchField
            label={t('common.search')}
            value={searchTerm}
            onChangeText={(text) => {
              setSearchTerm(text);
              onSearch?.(text);
            }}
          />
        </View>
      )}
      <IsolatedList
        role="radiogroup"
        aria-label={title}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          query ? <QueryView query={query}>{() => emptyState}</QueryView> : emptyState
        }
        renderItem={({ item }) => (
          <ListItem
            role="radio"
            aria-checked={item.value === value}
            title={item.label}
            subtitle={item.description}
            chevron={false}
            indicator={item.value === value && <Icon icon={Check} color="accent" />}
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
