/** Markup that is inserted as it is. Every other interpolated value is escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Template tag that keeps interpolated text as text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((string, index) => string + renderValue(values[index])).join('') };
}
