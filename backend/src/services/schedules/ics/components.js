import ical from 'node-ical';

const MAX_DEPTH = 8;

// node-ical's own handlers merge events that share a UID, give up on the file at one bad event,
// and read unknown zones in the server's. With only these two it still unfolds lines, splits
// parameters and unescapes text, and leaves each value as it was written. That parser is not
// documented, so calendarLibrary.test.js fails when node-ical is upgraded.
const nestingHandlers = {
  BEGIN(value, _parameters, _properties, open) {
    const type = value.trim().toUpperCase();
    // Neither of these nests, so a new one also ends whatever was left open.
    if (type === 'VCALENDAR') open.length = 1;
    if (type === 'VEVENT') open.length = open[1]?.type === 'VCALENDAR' ? 2 : 1;
    open.length = Math.min(open.length, MAX_DEPTH);
    const component = newComponent(type);
    open.at(-1).children.push(component);
    open.push(component);
    return component.properties;
  },
  END(value, _parameters, _properties, open) {
    const depth = open.findLastIndex(({ type }) => type === value.trim().toUpperCase());
    if (depth > 0) open.length = depth;
    return open.at(-1).properties;
  },
};

const parser = {
  objectHandlers: nestingHandlers,
  parseLines: ical.parseLines,
  handleObject(name, ...rest) {
    return ical.handleObject.call(this, name.toUpperCase(), ...rest);
  },
};

function newComponent(type) {
  return { type, properties: Object.create(null), children: [], isCutOff: false };
}

/** The file's calendars. Events outside any calendar form one of their own. */
export function parseCalendars(text) {
  const root = newComponent('FILE');
  const open = [root];
  const lines = text
    .replace(/^[ \t\ufeff]+(?=BEGIN:VCALENDAR)|(?<=^END:VCALENDAR)\ufeff?(?=BEGIN:)/gim, '\n')
    .split('\n')
    .filter(Boolean);
  parser.parseLines(withoutIndent(lines), 0, root.properties, open);
  for (const component of open) component.isCutOff = true;
  return [root, ...childrenOf(root, 'VCALENDAR')];
}

/** A feed printed from an indented template would otherwise unfold into one long line. */
function withoutIndent(lines) {
  const isIndented = lines.some((line) => /^\s+BEGIN:VEVENT\s*$/i.test(line));
  return isIndented ? lines.map((line) => line.trimStart()) : lines;
}

export function childrenOf(component, type) {
  return component.children.filter((child) => child.type === type);
}

/** Each line with this name, as `{ value, params }`. Names are lower case; X-FOO is "FOO". */
export function propertiesOf(component, name) {
  return [component.properties[name] ?? []].flat().map((property) => ({
    value: (property.val ?? property).trim(),
    params: Object.fromEntries(
      Object.entries(property.params ?? {}).map(([key, value]) => [key.toUpperCase(), `${value}`]),
    ),
  }));
}

export function textOf(component, name) {
  return propertiesOf(component, name)[0]?.value ?? '';
}
