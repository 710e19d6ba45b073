/** The accounts that demo data makes. Their codes show in the terminal, beside the phone frame and at /dev/outbox. */
export const LOGINS = {
  drinker: 'drinker@hopward.test',
  member: 'member@hopward.test',
  operator: 'operator@hopward.test',
};

/** The numbers of demo people, which the browser's contacts also hold. */
export const FRIENDS_PHONES = ['+8613800138001', '+8613800138002', '+8613800138003'];
