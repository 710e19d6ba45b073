import { chinaLocal, fromChinaLocal } from '@hopward/common/chinaTime';
import { useScheme } from '@hopward/mobile/src/theme';

export const MomentPicker = ({ label, value, onChange }) => (
  <input
    type="datetime-local"
    aria-label={label}
    defaultValue={chinaLocal(value)}
    onChange={({ target }) => target.value && onChange(new Date(fromChinaLocal(target.value)))}
    style={{
      padding: 12,
      border: '1px solid gray',
      borderRadius: 14,
      font: '16px system-ui',
      colorScheme: useScheme(),
    }}
  />
);
