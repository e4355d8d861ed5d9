import { useMutation } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import { ListItem, OptionSheet, Spinner } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useTranslation } from '../../context/LanguageContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '../../locales';

export function LanguageItem() {
  const { t, locale } = useTranslation();
  const sheet = useDisclosure();
  const update = useMutation({ mutationFn: useAuth().updateUser });
  return (
    <>
      <ListItem
        icon={Languages}
        title={t('profile.language')}
        subtitle={LANGUAGE_NAMES[locale]}
        accessory={update.isPending && <Spinner />}
        aria-busy={update.isPending}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('profile.language')}
          options={LANGUAGE_OPTIONS}
          value={locale}
          onChange={(selectedLocale) => update.mutate({ locale: selectedLocale })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
