/** Calls the API as a user would. A FormData body is sent as multipart, any other as JSON. */
export function apiClient(url: string, token?: string) {
  const call =
    (method: string) =>
    async (path: string, body?: unknown, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(`${url}/api${path}`, {
        method,
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(isJson && { "Content-Type": "application/json" }),
          ...headers,
        },
      });
      const answersJson = response.headers.get("Content-Type")?.includes("json");
      const answer: any = answersJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, body: answer };
    };
  return {
    token,
    get: call("GET"),
    post: call("POST"),
    put: call("PUT"),
    patch: call("PATCH"),
    delete: call("DELETE"),
  };
}

export type ApiClient = ReturnType<typeof apiClient>;

/** The body of a call that must succeed. */
export async function ok(call: ReturnType<ApiClient["get"]>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

export const tokenIn = (mailText: string) => /token=([\w-]+)/.exec(mailText)![1];
export const codeIn = (mailText: string) => /\b\d{6}\b/.exec(mailText)![0];

export const WYNWOOD = { lat: 25.8013, lng: -80.1977 };
