const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup whose interpolated values are escaped. The class is not exported, so only `html` can create it. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type Html = Markup;

/** `false` and `null` render nothing, and a list renders its elements in order. */
export type HtmlValue = Html | string | number | false | null | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Markup || typeof value === 'number') {
    return value.toString();
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === false || value === null
    ? ''
    : String(value).replace(/[&<>"']/g, character => ENTITIES[character]);
}

/** Escapes every value that is not itself the result of `html`. Attribute values must be quoted. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return new Markup(
    literals.reduce(
      (source, literal, index) =>
        source + renderValue(values[index - 1]) + literal,
    ),
  );
}
