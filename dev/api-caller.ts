/** Calls the API as one token's holder, or as nobody. Resolves for refusals too. */
export function apiCaller(baseUrl: string, accessToken?: string, extraHeaders: Record<string, string> = {}) {
  const call = async <Body = unknown>(method: string, path: string, body?: unknown) => {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (isJson ? JSON.parse(text) : text) as Body,
    };
  };
  const verb =
    (method: string) =>
    <Body = unknown>(path: string, body?: unknown) =>
      call<Body>(method, path, body);
  return {
    call,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}
