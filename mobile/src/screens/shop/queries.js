import { useQuery } from '@tanstack/react-query';
import { api, paged, single } from '../../api';
import { queryClient, refresh } from '../../queryClient';
import { useUserId } from '../../state/session';

export const productsQuery = (store) => paged(['shop', 'store', store], '/products', { store });

export const productQuery = (id) => single(['shop', 'product', id], `/products/${id}`);

export const cartQuery = { ...single(['shop', 'cart'], '/cart'), staleTime: 0 };

export const ordersQuery = paged(['shop', 'orders'], '/orders');

export const orderQuery = (id) => single(['shop', 'order', id], `/orders/${id}`);

export const useCartItems = () => useQuery({ ...cartQuery, enabled: Boolean(useUserId()) }).data?.items ?? [];

export async function setInCart(productId, qty) {
  queryClient.setQueryData(
    cartQuery.queryKey,
    await (qty > 0 ? api.put(`/cart/${productId}`, { qty }) : api.delete(`/cart/${productId}`)),
  );
}

// Whether it worked or was refused, the stock, cart and balance on screen may be out of date.
const thenRefresh = (request) => request.finally(() => refresh(['shop'], ['me']));

export const placeOrder = (order, key) =>
  thenRefresh(api.post('/orders', order, { headers: { 'Idempotency-Key': key } }));

export const payOrder = (id) => thenRefresh(api.post(`/orders/${id}/pay`));

export const cancelOrder = (id) => thenRefresh(api.post(`/orders/${id}/cancel`));
