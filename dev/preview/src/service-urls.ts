// The stack shifts all ports by one offset, so the page's own port locates the other services.
const SERVER_PORT_DELTA = -82;
const SIMULATOR_PORT_DELTA = 8;

function buildServiceUrl(portDelta: number) {
  const { protocol, hostname, port } = window.location;
  return `${protocol}//${hostname}:${Number(port) + portDelta}`;
}

export const serverUrl = buildServiceUrl(SERVER_PORT_DELTA);
export const simulatorUrl = buildServiceUrl(SIMULATOR_PORT_DELTA);
