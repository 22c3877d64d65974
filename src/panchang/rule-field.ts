/** Reads a field that the API schema leaves optional but that `rule.type` requires. */
export function getRequiredField<Rule extends { type: string }, Key extends keyof Rule & string>(
  rule: Rule,
  key: Key,
): NonNullable<Rule[Key]> {
  const value = rule[key];
  if (value === undefined || value === null) {
    throw new TypeError(`dateRule: type "${rule.type}" requires ${key}`);
  }
  return value;
}
