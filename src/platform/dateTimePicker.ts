export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}
