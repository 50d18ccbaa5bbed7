import { can } from './accounts.mjs';
import { ApiFailure, refusedParameters } from './ApiFailure.mjs';
import { inServerOrder } from './listOrder.mjs';
import { routes } from './routes/index.mjs';

const matchers = routes.map((route) => ({
  route,
  pattern: new RegExp(
    `^${route.on.replace('{type}', '(?<type>qemu|lxc)').replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  ),
}));

const existsOn = (pve, { since = 0, until = Infinity }) => pve >= since && pve <= until;

function checkParameters(pve, declared = {}, given) {
  const errors = {};
  for (const [name, value] of Object.entries(given)) {
    const rule = Object.hasOwn(declared, name) && existsOn(pve, declared[name]) && declared[name];
    if (!rule)
      errors[name] =
        'property is not defined in schema and the schema does not allow additional properties';
    else if (rule.oneOf && !rule.oneOf.includes(value)) {
      errors[name] =
        `value '${value}' does not have a value in the enumeration '${rule.oneOf.join(', ')}'`;
    }
  }
  for (const [name, { required }] of Object.entries(declared)) {
    if (required && !(name in given)) errors[name] = 'property is missing and it is not optional';
  }
  if (Object.keys(errors).length > 0) throw refusedParameters(errors);
}

/**
 * Answers one API request, or throws an ApiFailure. A route is:
 *   on                "GET /nodes/{node}/status"
 *   since, until      the major versions that have it
 *   open, halfTicket  no sign-in needed, or a half ticket
 *   needs             [path, privilege]
 *   params            { name: { required, oneOf, since, until } }
 *   answer(call)      gives `data`; `call.beside` takes fields that stand beside it
 */
export function answerRequest({ world, accounts }, request) {
  const { localNode = world.nodes[0] } = request;
  const line = `${request.method} ${request.path}`;
  const { route, pattern } =
    matchers.find((each) => existsOn(world.pve, each.route) && each.pattern.test(line)) ?? {};

  const grant = route?.open ? {} : accounts.authenticate(request, route ?? {});
  if (grant.account?.secret && world.pve < 6) throw new ApiFailure(401, 'No ticket');
  if (!route) throw new ApiFailure(501, `Method '${line}' not implemented`);

  const inPath = Object.entries(pattern.exec(line).groups ?? {}).map(([name, value]) => [
    name,
    decodeURIComponent(value),
  ]);
  const params = { ...request.params, ...Object.fromEntries(inPath) };

  if (route.needs && !can(grant.account, route.needs[1])) {
    const path = route.needs[0].replace(/\{(\w+)\}/, (_, name) => params[name]);
    throw new ApiFailure(403, `Permission check failed (${path}, ${route.needs[1]})`);
  }
  if (route.on.includes('{node}')) {
    const node = world.node(params.node);
    if (!node) throw new ApiFailure(500, `hostname lookup '${params.node}' failed`);
    if (!node.online) throw new ApiFailure(595, 'No route to host');
    // pveproxy hands such requests to pvedaemon, so a standalone node can answer 595 too.
    if (node.daemonDown && (request.method !== 'GET' || /\/(rrddata|storage)$/.test(route.on)))
      throw new ApiFailure(595, 'Connection refused');
    // A node checks a forwarded ticket again, by its own clock.
    if (node.clockBehind && !grant.account.secret)
      throw new ApiFailure(401, 'permission denied - invalid PVE ticket');
  }
  checkParameters(world.pve, route.params, request.params);

  const beside = {};
  const data = route.answer({
    world,
    accounts,
    grant,
    user: grant.account,
    params,
    beside,
    localNode,
  });
  return { data: inServerOrder(world, route, data) ?? null, ...beside };
}
