import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';

/** The reason that a form was not saved, shown above its save button. */
export function FormMessage({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="label" color="overdue" isCentered isCompact>
      {message}
    </AppText>
  );
}
