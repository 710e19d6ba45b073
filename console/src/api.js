import { QueryClient, useQuery } from '@tanstack/react-query';
import { create } from 'axios';

const TOKEN = 'hopward.console.token';

export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export const useToken = () =>
  useQuery({
    queryKey: ['token'],
    queryFn: () => localStorage.getItem(TOKEN),
    initialData: localStorage.getItem(TOKEN),
  }).data;

export function setToken(token) {
  if (token) localStorage.setItem(TOKEN, token);
  else localStorage.removeItem(TOKEN);
  queryClient.setQueryData(['token'], token);
}

/** Calls resolve to the reply's body, and fail with the server's `message` and `fields`. */
export const api = create({ timeout: 15_000, headers: { 'Accept-Language': 'en' } });

api.interceptors.request.use((config) => {
  config.headers.Authorization = `Bearer ${localStorage.getItem(TOKEN)}`;
  return config;
});

api.interceptors.response.use(
  (response) => response.data,
  ({ response }) => {
    const refusal = response?.data?.error ?? { message: 'The server did not answer. Try again.' };
    if (refusal.code === 'signed_out') setToken(null);
    throw Object.assign(new Error(), refusal);
  },
);

/** The query of any GET. Its key starts with 'api', so `refreshAll` reaches it. */
export const useGet = (path, params, options) =>
  useQuery({ queryKey: ['api', path, params], queryFn: () => api.get(path, { params }), ...options });

export const refreshAll = () => queryClient.invalidateQueries({ queryKey: ['api'] });
