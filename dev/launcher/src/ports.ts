/** The ports that Node tooling needs. apps/server/dev/ports.py declares the complete set. */
export function getPorts(offset: number) {
  return {
    server: 8000 + offset,
    smtp: 8025 + offset,
    s3: 8030 + offset,
    metro: 8081 + offset,
    preview: 8082 + offset,
    simulator: 8090 + offset,
  };
}

export const PORT_OFFSET = Number(process.env.KALITKA_PORT_OFFSET || 0);
