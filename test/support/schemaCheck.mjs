import { readReference } from './reference.mjs';

const FORMS = { boolean: /^[01]$/, integer: /^-?\d+$/, number: /^-?[\d.]+$/ };

function valueFault(
  value,
  { type, enum: choices, minimum = -Infinity, maximum = Infinity, maxLength = Infinity },
) {
  if (FORMS[type] && !FORMS[type].test(value)) return `is not of type ${type}`;
  if (choices && !choices.includes(value)) return 'is not one of its choices';
  if (Number(value) < minimum || Number(value) > maximum || value.length > maxLength)
    return 'is out of range';
  return undefined;
}

function parameterFaults(parameters, given) {
  const missing = Object.keys(parameters).filter(
    (name) => !parameters[name].optional && !(name in given),
  );
  const wrong = Object.entries(given).map(([name, value]) => [
    name,
    parameters[name] ? valueFault(value, parameters[name]) : 'is unknown',
  ]);
  return [
    ...missing.map((name) => `${name} is missing`),
    ...wrong.filter(([, fault]) => fault).map((pair) => pair.join(' ')),
  ];
}

// The version cannot be read before signing in, so this refusal is how the app finds an old server.
const SIGN_IN_PROBE = 'POST /access/ticket: new-format is unknown';

/** What the real API schema of a major version has against these requests. */
export function schemaFaults(pve, requests) {
  const endpoints = Object.entries(readReference(`schema/pve-${pve}.json`).endpoints).map(
    ([line, { parameters }]) => ({
      pattern: new RegExp(`^${line.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      parameters,
    }),
  );

  const faults = requests.flatMap(({ method, path, params }) => {
    const line = `${method} ${path}`;
    const endpoint = endpoints.find(({ pattern }) => pattern.test(line));
    if (!endpoint) return [`${line}: no such endpoint`];
    const given = { ...params, ...endpoint.pattern.exec(line).groups };
    return parameterFaults(endpoint.parameters, given).map((fault) => `${line}: ${fault}`);
  });
  return [...new Set(faults)].filter((fault) => fault !== SIGN_IN_PROBE);
}
