import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../Dialog';
import type { Submission } from './useSubmission';

/** Leaves a form's screen once it is saved, and asks before any other exit would lose what was typed. */
export function FormExit({
  submission: { isDirty, isSaved },
}: {
  submission: Pick<Submission, 'isDirty' | 'isSaved'>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setHeldExit(data.action));
  // Waits for the focus: a tapped notification may have opened another screen over the form.
  useEffect(() => {
    if (isSaved && isFocused) navigation.goBack();
  }, [isSaved, isFocused, navigation]);

  if (!heldExit) return null;
  return (
    <Dialog
      visible
      title={t('inputs.leave.title')}
      confirm={{
        label: t('inputs.leave.discard'),
        tone: 'danger',
        onPress: () => navigation.dispatch(heldExit),
      }}
      cancelLabel={t('inputs.leave.stay')}
      onDismiss={() => setHeldExit(null)}
    />
  );
}
