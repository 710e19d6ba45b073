import { api, paged, single } from '../../api';
import { KEPT, refresh } from '../../queryClient';

export const discoverQuery = { ...single(['discover'], '/discover'), ...KEPT };

export const articlesQuery = (kind) => ({ ...paged(['articles', kind], '/articles', { kind }), ...KEPT });

export const articleQuery = (id) => ({ ...single(['articles', id], `/articles/${id}`), ...KEPT });

export const checkIn = () => api.post('/checkins').finally(() => refresh(['me']));
