import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export const contacts = {
  /** True when the app may read them. */
  askPermission: async () => (await requestPermissionsAsync()).granted,
  /** Every phone number, as it was saved. */
  async numbers() {
    const everyone = await Contact.getAllDetails([ContactField.PHONES]);
    return everyone.flatMap(({ phones }) => phones ?? []).flatMap(({ number }) => number ?? []);
  },
};
