import dayjs from 'dayjs';
import { useState } from 'react';
import { Button, Sheet } from '../../../src/components';
import { strings } from '../../../src/translations';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function Dialog({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const formatInput = date => date && dayjs(date).format(INPUT_FORMATS[mode]);
  const [text, setText] = useState(formatInput(value));
  const dateTimeText =
    mode === 'date'
      ? text
      : `${dayjs(value).format(INPUT_FORMATS.date)} ${text}`;
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        className="picker"
        aria-label={title}
        type={mode}
        value={text}
        min={formatInput(minimumDate)}
        max={formatInput(maximumDate)}
        onChange={event => setText(event.target.value)}
      />
      <Button
        label={strings.common.done}
        disabled={text === ''}
        onPress={() => onConfirm(dayjs(dateTimeText).toDate())}
      />
    </Sheet>
  );
}

export function createDateTimePickerService() {
  return { Dialog };
}
