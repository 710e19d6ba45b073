import { chinaLocal } from '@hopward/common/chinaTime';
import { writeYuan } from '@hopward/common/money';

export const writeMoment = (instant) => chinaLocal(instant).replace('T', ' ');

export const writePrice = (fen, points) => (points ? `${points} points` : writeYuan(fen));
