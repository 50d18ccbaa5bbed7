/** "pve.lan:8006", with brackets around an IPv6 address. */
export const hostAndPort = ({ host, port }) => `${host.includes(':') ? `[${host}]` : host}:${port}`;

export const apiBaseUrl = (connection) =>
  `${connection.https ? 'https' : 'http'}://${hostAndPort(connection)}${connection.pathPrefix}/api2/json`;
