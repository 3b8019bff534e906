import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { PickDialog, type DateTimeDialogProps } from './PickDialog';

export function DateTimeDialog(props: DateTimeDialogProps): ReactElement {
  return Platform.OS === 'android' ? <SystemDialog {...props} /> : <Wheel {...props} />;
}

function SystemDialog(props: DateTimeDialogProps): ReactElement {
  // The library reopens its dialog whenever a prop changes, which would undo a half-made choice.
  const [{ mode, value, onPick, onClose, distant }] = useState(props);
  const [picker] = useState(() => (
    <DateTimePicker
      is24Hour
      mode={mode}
      value={value}
      display={distant ? 'spinner' : 'default'}
      onValueChange={(_event, picked) => onPick(picked)}
      onDismiss={onClose}
    />
  ));
  return picker;
}

function Wheel(props: DateTimeDialogProps): ReactElement {
  const [shown, setShown] = useState(props.value);
  return (
    <PickDialog {...props} chosen={shown}>
      <DateTimePicker
        display="spinner"
        themeVariant="light"
        // Day first and 24 hours, as the notice prints them.
        locale="en-GB"
        mode={props.mode}
        value={shown}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, picked) => setShown(picked)}
      />
    </PickDialog>
  );
}
