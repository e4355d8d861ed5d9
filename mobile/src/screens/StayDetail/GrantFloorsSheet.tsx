import {
  grantUpdateSchema,
  normalizeFloors,
  type Area,
  type GrantUpdate,
} from '@stayfob/contracts';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { staysApi } from '../../api/staysApi';
import { Checkbox, Field, FormSheet, MultiChipGroup, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useStayMutation } from '../../hooks/useStayMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { formatFloorList, parseFloorList } from '../../utils/floorList';
import { formatFloor } from '../../utils/formatFloor';
import { FloorListField } from '../Areas/FloorListField';

const floorsFormSchema = z.preprocess((values: { usesLiftFloors: boolean; floors: string }) => {
  if (values.usesLiftFloors) return { floors: null };
  const result = parseFloorList(values.floors);
  // Rejected text stays a string, for which grantUpdateSchema reports an issue at `floors`.
  return 'floors' in result ? result : { floors: values.floors };
}, grantUpdateSchema);

interface GrantFloorsSheetProps {
  stayId: string;
  lift: Area;
  /** Null selects the lift's floors. */
  floors: number[] | null;
  onClose: () => void;
}

export function GrantFloorsSheet({ stayId, lift, floors, onClose }: GrantFloorsSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(floorsFormSchema, {
    usesLiftFloors: floors === null,
    floors: formatFloorList(floors ?? lift.floors),
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'floors' });
  const usesLiftFloors = useWatch({ control, name: 'usesLiftFloors' });
  const { mutateAsync: setGrant } = useStayMutation(stayId, (grant: GrantUpdate) =>
    staysApi.setGrant(stayId, lift.id, grant),
  );
  const result = parseFloorList(field.value);
  const selectedFloors = 'floors' in result ? result.floors : [];
  const options = lift.floors.map((value) => ({ value, label: formatFloor(value) }));
  const label = t('staffStays.floors.selection');

  function changeFloors(text: string, isLiftDefault = false) {
    form.setValue('usesLiftFloors', isLiftDefault, { shouldDirty: true });
    field.onChange(text);
  }

  return (
    <FormSheet
      title={t('staffStays.floors.title', { name: lift.name })}
      form={form}
      onSubmit={(grant) => setGrant(grant)}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('staffStays.floors.ownFloorHint')}</Text>
      <Checkbox
        label={t('staffStays.floors.useDefault')}
        value={usesLiftFloors}
        onChange={(isChecked) => changeFloors(formatFloorList(lift.floors), isChecked)}
      />
      <Field label={label} hint={t('staffStays.floors.selectionHint')}>
        <MultiChipGroup
          label={label}
          options={options}
          value={selectedFloors}
          // A chip would replace text that cannot be parsed.
          disabled={'error' in result}
          onChange={(values) => changeFloors(formatFloorList(normalizeFloors(values)))}
        />
      </Field>
      <FloorListField
        value={field.value}
        showsError={fieldState.invalid}
        onChangeText={(text) => changeFloors(text)}
      />
    </FormSheet>
  );
}
