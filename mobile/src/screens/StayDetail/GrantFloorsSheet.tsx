import {
  grantUpdateSchema,
  normalizeFloors,
  type Area,
  type GrantUpdate,
} from '@stayfob/contracts';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { staysApi } from '../../api/staysApi';
import { Checkbox, Field, FormSheet, MultiChipGroup, Notice, Text } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { useStayMutation } from '../../hooks/useStayMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { formatFloorList, parseFloorList, preprocessFloorList } from '../../utils/floorList';
import { formatFloor } from '../../utils/formatFloor';
import { FloorListField } from '../Areas/FloorListField';
import { describeFloors } from './accessText';

const floorsFormSchema = z.preprocess(
  (values: { usesLiftFloors: boolean; floors: string }) => ({
    floors: values.usesLiftFloors ? null : preprocessFloorList(values.floors),
  }),
  grantUpdateSchema,
);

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
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'floors' });
  const { value: usesLiftFloors, onChange: changeUsesLiftFloors } = useController({
    control,
    name: 'usesLiftFloors',
    rules: { deps: 'floors' },
  }).field;
  const { mutateAsync: setGrant } = useStayMutation(stayId, (grant: GrantUpdate) =>
    staysApi.setGrant(stayId, lift.id, grant),
  );
  const result = parseFloorList(field.value);
  const selectedFloors = 'floors' in result ? result.floors : [];
  const options = lift.floors.map((value) => ({ value, label: formatFloor(value) }));
  const label = t('staffStays.floors.selection');

  return (
    <FormSheet
      title={t('staffStays.floors.title', { name: lift.name })}
      form={form}
      onSubmit={(grant) => setGrant(grant)}
      onClose={onClose}
    >
      <Checkbox
        value={usesLiftFloors}
        onChange={changeUsesLiftFloors}
        label={t('staffStays.floors.useDefault')}
      />
      {usesLiftFloors ? (
        <Text color="secondaryText">
          {describeFloors(lift.floors, t)}. {t('staffStays.floors.ownFloorHint')}
        </Text>
      ) : (
        <>
          <Field label={label} hint={t('staffStays.floors.selectionHint')}>
            <MultiChipGroup
              label={label}
              options={options}
              value={selectedFloors}
              // A chip would replace text that cannot be parsed.
              disabled={'error' in result}
              onChange={(values) => field.onChange(formatFloorList(normalizeFloors(values)))}
            />
          </Field>
          <FloorListField
            ref={ref}
            value={field.value}
            showsError={fieldState.invalid}
            onChangeText={field.onChange}
          />
          <Notice message={t('staffStays.floors.ownFloorHint')} />
        </>
      )}
    </FormSheet>
  );
}
