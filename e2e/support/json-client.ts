export type JsonClient = ReturnType<typeof createJsonClient>;

/** Each method resolves to the response body, and rejects unless the status is 2xx. */
export function createJsonClient(baseUrl: string, headers: Record<string, string> = {}) {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  return {
    get: <Result>(path: string) => sendRequest<Result>('GET', path),
    post: <Result = void>(path: string, body: object = {}) =>
      sendRequest<Result>('POST', path, body),
    patch: <Result = void>(path: string, body: object) => sendRequest<Result>('PATCH', path, body),
    delete: (path: string) => sendRequest<void>('DELETE', path),
  };
}
