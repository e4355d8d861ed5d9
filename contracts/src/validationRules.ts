/** Identifies a custom zod issue in `issue.params.rule`, so that the app can translate it. */
export type ValidationRule =
  | 'control_characters'
  | 'sign_in_code'
  | 'booking_code'
  | 'surname'
  | 'time'
  | 'timezone'
  | 'phone'
  | 'year_range'
  | 'date_order'
  | 'empty_interval'
  | 'step';

/** Builds the options of a zod `refine` call. `message` is the text that the API returns. */
export function describeRule(rule: ValidationRule, message: string, path?: string[]) {
  return { error: message, params: { rule }, path };
}
