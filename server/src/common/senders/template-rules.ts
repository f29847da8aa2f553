type TemplateValue = string | number | boolean | null | TemplateValue[] | Template;

export interface Template {
  [key: string]: TemplateValue;
}

type PlaceholderValues = Record<string, string | number>;

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

export function listPlaceholders(template: Template): string[] {
  return JSON.stringify(template).match(PLACEHOLDER_PATTERN) ?? [];
}

export function isFlatTemplate(template: Template): boolean {
  return Object.values(template).every((value) => typeof value !== 'object');
}

function renderValue(value: TemplateValue, values: PlaceholderValues): TemplateValue {
  if (typeof value === 'string') {
    const exactMatch = Object.entries(values).find(([name]) => value === `{${name}}`);
    return (
      exactMatch?.[1] ??
      value.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) => String(values[name]))
    );
  }
  if (Array.isArray(value)) {
    return value.map((item) => renderValue(item, values));
  }
  return value !== null && typeof value === 'object' ? renderTemplate(value, values) : value;
}

/**
 * Substitutes `values` in one pass, so a placeholder inside a value stays text. A string that
 * consists of one placeholder takes the type of its value.
 */
export function renderTemplate(template: Template, values: PlaceholderValues): Template {
  return Object.fromEntries(
    Object.entries(template).map(([key, value]) => [key, renderValue(value, values)]),
  );
}
