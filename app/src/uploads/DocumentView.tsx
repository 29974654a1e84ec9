import type { Certification } from '@releve/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { downloadDocument } from '@/api/files';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { LoadingOrFailure } from '@/components/Failure';
import { corners, themedStyles } from '@/theme';
import { discardCopy, keepCopy } from './localCopy';
import { documentViewer } from './documentViewer';

type StoredFile = Pick<Certification, 'fileUrl' | 'fileType'>;

const A4_RATIO = 210 / 297;

// The server turns every picture into a JPEG.
const MIME_TYPES = { image: 'image/jpeg', pdf: 'application/pdf' };

/** Someone's papers stay on the device only for as long as they are on screen. */
export function useDocument({ fileUrl, fileType }: StoredFile) {
  const query = useQuery({
    queryKey: ['document', fileUrl, useId()],
    queryFn: async ({ signal }) => keepCopy(await downloadDocument(fileUrl, signal), MIME_TYPES[fileType]),
    staleTime: Infinity,
    gcTime: 0,
    // A cut download counts as going offline, so fetching again on reconnection would never end.
    refetchOnReconnect: false,
  });
  const { data: uri, error, isFetching, refetch } = query;
  useEffect(() => (uri === undefined ? undefined : () => discardCopy(uri)), [uri]);
  return { fileType, uri, error, isFetching, refetch };
}

export function DocumentView({ fileType, uri, ...query }: ReturnType<typeof useDocument>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Frame, openOutside } = documentViewer;
  const opening = useMutation({ mutationFn: openOutside });
  if (uri === undefined) return <LoadingOrFailure query={query} />;

  const label = t('uploads.document');
  // Where no other app can enlarge a picture, the frame does.
  const isPlainPicture = fileType === 'image' && openOutside !== undefined;
  return (
    <>
      {isPlainPicture ? (
        <Image
          accessibilityLabel={label}
          source={{ uri }}
          cachePolicy="none"
          contentFit="contain"
          contentPosition="top"
          style={styles.page}
        />
      ) : Frame ? (
        <View style={styles.page}>
          <Frame uri={uri} label={label} />
        </View>
      ) : (
        <EmptyView icon="document" title={t('uploads.opensElsewhere')} />
      )}
      {openOutside && (
        <Button
          icon="document"
          label={t('uploads.openDocument')}
          busy={opening.isPending}
          onPress={() => opening.mutate({ uri, mimeType: MIME_TYPES[fileType] })}
        />
      )}
      {opening.isError && <Banner tone="danger" message={t('uploads.noViewer')} />}
    </>
  );
}

export const StoredDocument = ({ file }: { file: StoredFile }) => <DocumentView {...useDocument(file)} />;

const useStyles = themedStyles((palette) => ({
  page: {
    width: '100%',
    aspectRatio: A4_RATIO,
    overflow: 'hidden',
    borderRadius: corners.control,
    backgroundColor: palette.surface,
  },
}));
