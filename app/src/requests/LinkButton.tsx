import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconAction } from '@/components/IconAction';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { openLink } from '@/utils/openLink';

interface Props {
  url: string;
  label: string;
  icon: IconName;
}

/** Opens another app, and says so when the device has none for the job. */
export function LinkButton({ url, label, icon }: Props) {
  const { t } = useTranslation();
  const opening = useMutation({ mutationFn: () => openLink(url) });
  return (
    <View style={styles.frame}>
      <Button role="link" label={label} icon={icon} onPress={opening.mutate} />
      {opening.isError && (
        <Text role="alert" variant="caption" ink="danger">
          {t('request.cannotOpen')}
        </Text>
      )}
    </View>
  );
}

/** The same, where there is room for an icon alone. */
export function LinkIcon({ url, label, icon }: Props) {
  const { t } = useTranslation();
  const opening = useMutation({ mutationFn: () => openLink(url) });
  return (
    <>
      <IconAction icon={icon} label={label} onPress={opening.mutate} />
      {opening.isError && (
        <Dialog
          visible
          title={label}
          message={t('request.cannotOpen')}
          cancelLabel={t('common.close')}
          onDismiss={opening.reset}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, flexShrink: 1, gap: space.xs } });
