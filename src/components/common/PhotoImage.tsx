import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { colors } from '../../theme';

interface PhotoImageProps {
  photoId: string | null;
  /** Shown without a photo, and when its file is missing or unreadable. */
  placeholder?: ReactNode;
  resizeMode?: ImageResizeMode;
  style?: StyleProp<ViewStyle>;
}

/** Decorative to screen readers: the enclosing control carries the name. */
export function PhotoImage({
  photoId,
  placeholder = <ImageIcon size={24} color={colors.inactive} />,
  resizeMode = 'cover',
  style,
}: PhotoImageProps) {
  const uri = usePhotoUri(photoId);
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const isMissing = uri === null || uri === unreadableUri;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {isMissing && placeholder}
      {!isMissing && uri !== undefined && (
        <Image
          testID="photo"
          source={{ uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          onError={() => setUnreadableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
});
