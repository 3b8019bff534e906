import { isValid, lightFormat, parse } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { PickDialog, type DateTimeDialogProps } from './PickDialog';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimeDialog(props: DateTimeDialogProps): ReactElement {
  const { title, mode, value } = props;
  const [text, setText] = useState(lightFormat(value, PATTERNS[mode]));
  const typed = parse(text, PATTERNS[mode], value);
  return (
    <PickDialog {...props} chosen={isValid(typed) ? typed : null}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        className="min-h-13 rounded-[26px] bg-field px-4 font-sans text-lg"
      />
    </PickDialog>
  );
}
