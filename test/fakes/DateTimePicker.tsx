import { View } from 'react-native';

/** Exposes the picker's props to `selectPickerValue` and to assertions. */
export function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}
