export interface SystemPickerProps {
  label: string;
  options: {
    mode: 'date' | 'time';
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    timeZoneName?: string;
  };
  onPick: (date: Date) => void;
  onCancel: () => void;
}
