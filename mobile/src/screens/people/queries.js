import { toE164 } from '@hopward/common/phone';
import { CONTACTS_AT_ONCE } from '@hopward/common/schemas/chat';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { api, paged, single, turn } from '../../api';
import { queryClient, refresh } from '../../queryClient';

export const personQuery = (id) => single(['people', id], `/users/${id}`);

export const circleQuery = (circle) => paged(['people', circle], '/me/people', { circle });

/** `tie` is follow or block. */
export async function setTie(id, tie, on) {
  queryClient.setQueryData(personQuery(id).queryKey, await turn(`/users/${id}/${tie}`, on));
  refresh(['people'], ['posts']);
}

/** Only the SHA-256 of each number leaves the phone. */
export async function matchContacts(numbers) {
  const normalised = [...new Set(numbers.map(toE164))].filter(Boolean);
  const people = [];
  while (normalised.length > 0) {
    const hashes = await Promise.all(
      normalised.splice(0, CONTACTS_AT_ONCE).map((number) => digestStringAsync(CryptoDigestAlgorithm.SHA256, number)),
    );
    people.push(...(await api.post('/contacts/match', { hashes })).items);
  }
  return people;
}
