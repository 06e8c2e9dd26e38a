import type { StyleProp, ViewStyle } from 'react-native';
import { choosePlumage } from '../../domain/plumage';
import type { HenProfile } from '../../domain/records';
import { plumages } from '../../theme/plumages';
import { HenIllustration } from '../illustrations/HenIllustration';
import { PhotoImage } from './PhotoImage';

interface HenPortraitProps {
  hen: Pick<HenProfile, 'id' | 'breed' | 'photoId'>;
  size: number;
  /** Overrides the rounded square. */
  style?: StyleProp<ViewStyle>;
}

/** Her photo, or a drawing in her plumage. */
export function HenPortrait({ hen, size, style }: HenPortraitProps) {
  const plumage = plumages[choosePlumage(hen)];
  return (
    <PhotoImage
      photoId={hen.photoId}
      placeholder={<HenIllustration plumage={plumage} size={size * 0.94} />}
      style={[
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: plumage.backdrop,
        },
        style,
      ]}
    />
  );
}
