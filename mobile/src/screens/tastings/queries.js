import { api, paged, single } from '../../api';
import { refresh } from '../../queryClient';

export const tastingsQuery = (mine) => paged(['tastings', { mine }], '/tastings', { mine });

export const tastingQuery = (id) => single(['tastings', id], `/tastings/${id}`);

export const applyFor = (id, application) =>
  api.post(`/tastings/${id}/applications`, application).finally(() => refresh(['tastings']));
