// Each kind of list edit: how it changes the lists on the phone, and the request that tells the server.
import { api } from '../../api';

const changing = (change) => (lists, edit) =>
  lists.map((list) => (list.id === edit.id ? { ...list, ...change(list, edit) } : list));

export const holds = (list, beerId) => list.items.some((item) => item.beerId === beerId);

const EDITS = {
  create: {
    apply: (lists, { id, name }) =>
      lists.some((list) => list.id === id) ? lists : [...lists, { id, name, items: [] }],
    send: ({ id, name }) => api.put(`/lists/${id}`, { name }),
  },
  rename: {
    apply: changing((list, { name }) => ({ name })),
    send: ({ id, name }) => api.patch(`/lists/${id}`, { name }),
  },
  delete: {
    apply: (lists, { id }) => lists.filter((list) => list.id !== id),
    send: ({ id }) => api.delete(`/lists/${id}`),
  },
  add: {
    apply: changing((list, { beer }) => !holds(list, beer.id) && { items: [...list.items, { beerId: beer.id, beer }] }),
    send: ({ id, beer }) => api.put(`/lists/${id}/beers/${beer.id}`),
  },
  remove: {
    apply: changing((list, { beerId }) => ({ items: list.items.filter((item) => item.beerId !== beerId) })),
    send: ({ id, beerId }) => api.delete(`/lists/${id}/beers/${beerId}`),
  },
  reorder: {
    apply: changing((list, { beerIds }) => {
      const placeOf = ({ beerId }) => (beerIds.includes(beerId) ? beerIds.indexOf(beerId) : beerIds.length);
      return { items: [...list.items].sort((a, b) => placeOf(a) - placeOf(b)) };
    }),
    send: ({ id, beerIds }) => api.put(`/lists/${id}/order`, { beerIds }),
  },
};

export const applyEdit = (lists, edit) => EDITS[edit.kind].apply(lists, edit);

export const sendEdit = (edit) => EDITS[edit.kind].send(edit);
