import Ionicons from '@expo/vector-icons/Ionicons';
import { useColours } from '../../theme';

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, tone = 'text', colour }) {
  const colours = useColours();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? colours[tone]} />;
}
