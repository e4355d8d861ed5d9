import { dateSchema, isTimeOfDay, type Stay } from '@stayfob/contracts';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateTimeField, Heading, Notice, SegmentedControl } from '../../components/ui';
import { useTranslation } from '../../context/LanguageContext';
import { minContentStyle, spacing } from '../../theme';
import { findInstant, getLocalDate, getLocalTime } from '../../utils/localDate';
import { serverClock } from '../../utils/serverClock';
import { AccessCheckResult } from './AccessCheckResult';

type LocalDateTime = Record<'date' | 'time', string>;

/** At a font scale of 1. The fields wrap onto two lines if both do not fit. */
const FIELD_WIDTHS = { date: 180, time: 130 };

export function AccessCheckSection({ stay, timeZone }: { stay: Stay; timeZone: string }) {
  const { t } = useTranslation();
  // Undefined selects the current time.
  const [selection, setSelection] = useState<LocalDateTime>();
  const isComplete =
    selection && dateSchema.safeParse(selection.date).success && isTimeOfDay(selection.time);
  const at = isComplete ? findInstant(selection.date, selection.time, timeZone) : undefined;

  function changeMode(mode: 'now' | 'custom') {
    const now = serverClock.getTime();
    const currentTime = { date: getLocalDate(now, timeZone), time: getLocalTime(now, timeZone) };
    setSelection(mode === 'now' ? undefined : (selection ?? currentTime));
  }

  return (
    <>
      <Heading title={t('staffStays.check.title')} />
      <SegmentedControl
        label={t('staffStays.check.mode')}
        options={[
          { value: 'now', label: t('staffStays.check.now') },
          { value: 'custom', label: t('staffStays.check.custom') },
        ]}
        value={selection ? 'custom' : 'now'}
        onChange={changeMode}
      />
      {selection && <DateTimeFields selection={selection} onChange={setSelection} />}
      {selection && !at ? (
        <Notice
          variant="warning"
          message={t(isComplete ? 'staffStays.check.skippedTime' : 'staffStays.check.incomplete')}
        />
      ) : (
        <AccessCheckResult stay={stay} at={at} timeZone={timeZone} />
      )}
    </>
  );
}

interface DateTimeFieldsProps {
  selection: LocalDateTime;
  onChange: (selection: LocalDateTime) => void;
}

function DateTimeFields({ selection, onChange }: DateTimeFieldsProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.fields}>
      {(['date', 'time'] as const).map((mode) => (
        <View key={mode} style={[styles.field, { flexBasis: FIELD_WIDTHS[mode] * fontScale }]}>
          <DateTimeField
            mode={mode}
            label={t(`staffStays.check.${mode}`)}
            value={selection[mode]}
            onChange={(value) => onChange({ ...selection, [mode]: value })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { ...minContentStyle, flexGrow: 1, flexShrink: 1 },
});
