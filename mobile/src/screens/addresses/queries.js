import { api, single } from '../../api';
import { refresh } from '../../queryClient';

export const addressesQuery = single(['addresses'], '/addresses');

const refreshAddresses = () => refresh(addressesQuery.queryKey);

export const saveAddress = (id, address) =>
  (id ? api.put(`/addresses/${id}`, address) : api.post('/addresses', address)).then(refreshAddresses);

export const deleteAddress = (id) => api.delete(`/addresses/${id}`).then(refreshAddresses);
