import { useQuery } from '@tanstack/react-query';
import { Image, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { photoQuery } from '@/api/files';
import { corners, textStyles, usePalette } from '@/theme';

interface Props {
  name: string;
  photoUrl: string | null;
  size?: number;
}

/** A photo, or the name's first letter until it has loaded. It always stands beside the name in words. */
export function Avatar({ name, photoUrl, size = 44 }: Props) {
  const palette = usePalette();
  const { data: uri } = useQuery(photoQuery(photoUrl));
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden>
      {uri === undefined ? (
        <PaperAvatar.Text
          size={size}
          label={initial.toUpperCase()}
          color={palette.accent}
          labelStyle={{ fontFamily: textStyles.heading.fontFamily }}
          style={{ backgroundColor: palette.tints.accent }}
        />
      ) : (
        <Image
          testID="photo"
          source={{ uri }}
          style={{ width: size, height: size, borderRadius: corners.round }}
        />
      )}
    </View>
  );
}
