import { create } from 'axios';
import { i18n } from './i18n';
import { expireSession, useSession } from './state/session';

/** Its `message` is fit to show. `status` is undefined when the server was never heard from. */
class ApiError extends Error {
  constructor(cause) {
    const refusal = cause.response?.data?.error;
    super(refusal?.message ?? i18n.t(cause.code === 'ECONNABORTED' ? 'kit.timedOut' : 'kit.unreachable'));
    Object.assign(this, { status: cause.response?.status, code: refusal?.code, fields: refusal?.fields });
  }
}

export const messageOf = (error) => (error instanceof ApiError ? error.message : i18n.t('kit.wentWrong'));

/** Whether sending the same request later might work. */
export const isPassing = (error) => !error.status || error.status === 429 || error.status >= 500;

/** Calls resolve to the reply's body. */
export const api = create({ timeout: 15_000 });

api.interceptors.request.use((config) => {
  const { token } = useSession.getState();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  config.headers['Accept-Language'] = i18n.language;
  return config;
});

api.interceptors.response.use(
  (response) => response.data,
  (cause) => {
    const error = new ApiError(cause);
    const sentCurrentToken = cause.config?.headers.Authorization === `Bearer ${useSession.getState().token}`;
    if (error.code === 'signed_out' && sentCurrentToken) expireSession();
    throw error;
  },
);

/** The address of one of the server's photos, `small` or `large`. */
export const photoAddress = (url, size) => `${api.defaults.baseURL}${url}${url.includes('?') ? '&' : '?'}size=${size}`;

/** The options of an infinite query on one of the server's collections. */
export const paged = (queryKey, path, params) => ({
  queryKey,
  queryFn: ({ pageParam, signal }) => api.get(path, { params: { ...params, cursor: pageParam }, signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

/** The options of a query on one record. */
export const single = (queryKey, path, params) => ({
  queryKey,
  queryFn: ({ signal }) => api.get(path, { params, signal }),
});

export const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];

/** Sets one of the server's switches, such as a like. */
export const turn = (path, on) => (on ? api.put(path) : api.delete(path));
