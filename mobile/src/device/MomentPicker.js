import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/ui';
import { writeMoment } from '../lib/dates';
import { useScheme } from '../theme';

const timeZoneName = 'Asia/Shanghai';

/** Android has no picker for both, so it asks for the day and then the time. */
function AndroidPicker({ label, value, onChange }) {
  const ask = (mode, start, next) =>
    DateTimePickerAndroid.open({
      mode,
      value: start,
      timeZoneName,
      is24Hour: true,
      onValueChange: (event, picked) => next(picked),
    });
  const title = writeMoment(value);
  return (
    <Button
      kind="secondary"
      icon="calendar-outline"
      title={title}
      label={`${label}, ${title}`}
      onPress={() => ask('date', value, (day) => ask('time', day, onChange))}
    />
  );
}

function IosPicker({ label, value, onChange }) {
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      value={value}
      timeZoneName={timeZoneName}
      locale={i18n.language === 'zh' ? 'zh-CN' : 'en-GB'}
      themeVariant={useScheme()}
      onValueChange={(event, picked) => onChange(picked)}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}

/** Picks a Date, shown in China Standard Time. */
export const MomentPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
