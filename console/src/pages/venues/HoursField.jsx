import { writePeriods } from '@hopward/common/hours/schedule';
import { venueFacts } from '@hopward/common/schemas/venue';
import { check } from '@hopward/common/validation';
import { useFormikContext } from 'formik';
import { Fragment } from 'react';
import { TextField } from '../../kit/fields';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Hours as they are typed, beside the week that they mean. */
export function HoursField() {
  const { data, problems } = check(venueFacts.shape.hours, useFormikContext().values.hours);
  const { week = [], dates = [] } = data?.parsed ?? {};
  const days = [
    ...week.map((periods, i) => [WEEKDAYS[i], periods]),
    ...dates.map(({ from, to, periods }) => [from === to ? from : `${from} to ${to}`, periods]),
  ];
  return (
    <>
      <TextField
        name="hours"
        label="Hours"
        rows={5}
        failure={problems?.body.en}
        hint="Like “Mo-Su 18:00-02:00”, “Tue-Sun 5pm-1am” or “每天 18:00-次日02:00，周一休息”."
      />
      <div className="well" aria-live="polite">
        {days.length === 0 && (
          <small>
            {problems
              ? 'The week shows here once the hours can be read.'
              : 'Hours unknown. The venue passes no Open filter.'}
          </small>
        )}
        <dl>
          {days.map(([day, periods], i) => (
            <Fragment key={i}>
              <dt>{day}</dt>
              <dd>{writePeriods(periods) || 'Closed'}</dd>
            </Fragment>
          ))}
        </dl>
      </div>
    </>
  );
}
