import { FLOOR_RANGE } from '@stayfob/contracts';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { formatFloorList, parseFloorList } from '../../utils/floorList';
import { formatFloor } from '../../utils/formatFloor';

interface FloorListFieldProps extends Pick<TextFieldProps, 'ref' | 'onChangeText'> {
  value: string;
  /** False until the form is submitted, because a partly typed range is not an error. */
  showsError: boolean;
}

/** A text field for floors, whose hint repeats how the text was parsed. */
export function FloorListField({ showsError, ...inputProps }: FloorListFieldProps) {
  const { t } = useTranslation();
  const result = parseFloorList(inputProps.value);
  const floors = 'floors' in result ? result.floors : [];
  const error =
    showsError && 'error' in result
      ? t(`staff.floors.errors.${result.error}`, {
          text: result.fragment,
          min: formatFloor(FLOOR_RANGE.min),
          max: FLOOR_RANGE.max,
        })
      : undefined;
  return (
    <TextField
      label={t('staff.floors.label')}
      hint={
        floors.length > 0
          ? t('staff.floors.summary', { count: floors.length, floors: formatFloorList(floors) })
          : t('staff.floors.hint')
      }
      error={error}
      // Android's numeric keypads omit the comma or the space.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
