/** Each value that can be chosen, with its label. */
export type Choices<Value extends string> = Partial<Record<Value, string>>;

export interface ChoiceProps<Value extends string> {
  choices: Choices<Value>;
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

export const listChoices = <Value extends string>(choices: Choices<Value>): [Value, string][] =>
  Object.entries(choices) as [Value, string][];

/** For a filter whose "all" choice means no filter. */
export const unlessAll = <Value extends string>(value: Value | 'all'): Value | undefined =>
  value === 'all' ? undefined : value;
