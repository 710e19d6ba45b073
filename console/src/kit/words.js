import { chinaLocal } from '@hopward/common/chinaTime';

export const writeMoment = (instant) => chinaLocal(instant).replace('T', ' ');
