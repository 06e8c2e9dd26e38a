import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Combine from 'lucide-react-native/icons/combine';
import Timer from 'lucide-react-native/icons/timer';
import { Button } from '../../components/buttons/Button';
import { ListRow } from '../../components/cards/ListRow';
import { RowGroup } from '../../components/cards/RowGroup';
import { RestoreFrame } from './RestoreFrame';

interface RestoreIntroProps {
  /** null when signed out. */
  email: string | null;
  onStart(): void;
}

export function RestoreIntro({ email, onStart }: RestoreIntroProps) {
  return (
    <RestoreFrame
      title="Bring your flock home"
      message={`Hens, entries and photos come onto this phone from ${
        email === null ? 'your backup' : `the backup for ${email}`
      }.`}
      actions={
        <Button
          label={email === null ? 'Sign in to restore' : 'Restore now'}
          onPress={onStart}
        />
      }
    >
      <RowGroup>
        <ListRow
          icon={Combine}
          title="The two are merged"
          subtitle="What is only on this phone stays. Where both hold the same record, the latest edit or deletion counts."
        />
        <ListRow
          icon={CloudCheck}
          surface="careSurface"
          title="Backup stays on"
          subtitle="What is on this phone goes into the backup too."
        />
        <ListRow
          icon={Timer}
          surface="moultSurface"
          title="There is no hurry"
          subtitle="If it is interrupted, it carries on from where it stopped."
        />
      </RowGroup>
    </RestoreFrame>
  );
}
