export interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`, or empty until a whole date is given. */
  value: string;
  onChange: (date: string) => void;
}
