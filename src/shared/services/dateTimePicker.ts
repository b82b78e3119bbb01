import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Called once, with null if the user cancels. */
  onClose: (value: Date | null) => void;
}

/** A modal picker that is open while it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
