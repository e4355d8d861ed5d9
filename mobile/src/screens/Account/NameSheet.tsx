import { profileUpdateSchema } from '@stayfob/contracts';
import { FormSheet, FormTextField } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useTranslation } from '../../context/LanguageContext';
import { useZodForm } from '../../hooks/useZodForm';

export function NameSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { updateUser } = useAuth();
  const form = useZodForm(profileUpdateSchema, { display_name: name });
  return (
    <FormSheet title={t('profile.nameTitle')} form={form} onSubmit={updateUser} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="display_name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
