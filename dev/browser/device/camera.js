import { IN_CATALOGUE, KNOWN_ELSEWHERE } from '../../barcodes';
import { useSwitches } from '../switches';

const CANS = {
  'a catalogue beer': IN_CATALOGUE,
  'a beer known elsewhere': Object.keys(KNOWN_ELSEWHERE).at(-1),
  'an unknown beer': '6971234500021',
};

const isAllowed = async () => useSwitches.getState().camera === 'allowed';

export const camera = {
  isAllowed,
  askPermission: isAllowed,
  Scanner: ({ onCode }) => (
    <div className="scanner">
      {Object.entries(CANS).map(([can, code]) => (
        <button key={code} onClick={() => onCode(code)}>
          Hold up {can}
        </button>
      ))}
    </div>
  ),
};
