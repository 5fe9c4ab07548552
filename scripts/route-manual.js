import { z } from 'zod';

const CALLERS = {
  public: 'Anyone',
  signedIn: 'Any device',
  account: 'Account',
  device: 'Member',
  member: 'Member',
  guardian: 'Guardian',
};
const FORMATS = { 'date-time': 'time', uuid: 'id' };

const INTRODUCTION = `# Routes

\`npm run docs\` writes this page from the routes' own schemas. [API](api.md) has the conventions, the socket and the limits.

An account is an adult's or a teen's, with or without a family. A member is anyone in a family, and may still get a 403: each feature's page says who may do what. A field with \`?\` is optional, and a range for text counts characters.

| Route | Caller | Takes | Gives or does |
|---|---|---|---|`;

/** The text of docs/routes.md. */
export function routeManual(routes) {
  const rows = routes
    .toSorted((a, b) => a.url.localeCompare(b.url, 'en') || a.method.localeCompare(b.method, 'en'))
    .map((route) => {
      const cells = [`\`${route.method} ${route.url}\``, CALLERS[route.access]];
      return `| ${[...cells, describeInputs(route), route.about].join(' | ')} |`;
    });
  return `${[INTRODUCTION, ...rows].join('\n')}\n`;
}

function describeInputs({ body, query, takesFile }) {
  const fieldsOf = (schema) => describeValue(z.toJSONSchema(schema, { io: 'input' }));
  return [
    takesFile && "A file's bytes, or JSON:",
    body && fieldsOf(body),
    query && `${body ? '<br>' : ''}Query: ${fieldsOf(query)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function describeValue(value) {
  const { type, description, properties, items, format } = value;
  const choices = value.anyOf ?? value.oneOf;
  if (description) return description;
  if (properties) return describeFields(value);
  if (choices) return choices.map(describeValue).join(value.oneOf ? '; or ' : ' or ');
  if (items) return `list of ${describeValue(items)}`;
  if ('const' in value) return String(value.const);
  if (value.enum) return value.enum.join(', ');
  if (format) return FORMATS[format] ?? format;
  return `${type === 'string' ? 'text' : type}${describeRange(value)}`;
}

function describeFields({ properties, required = [] }) {
  const fields = Object.entries(properties).map(([name, value]) => {
    const hasDefault = value.default !== undefined;
    const mark = required.includes(name) && !hasDefault ? '' : '?';
    const usual = hasDefault && value.default !== null ? `; default ${value.default}` : '';
    return `\`${name}${mark}\` (${describeValue(value)}${usual})`;
  });
  return fields.join(', ');
}

function describeRange({ minimum, maximum, minLength, maxLength }) {
  const [least, most] = [minimum ?? minLength, maximum ?? maxLength];
  if (most === undefined) return least === undefined ? '' : `, at least ${least}`;
  return least === undefined ? `, up to ${most}` : `, ${least} to ${most}`;
}
