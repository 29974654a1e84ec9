import { StackActions, useNavigation } from '@react-navigation/native';
import type { RequestDetail } from '@releve/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/IconAction';
import type { IconName } from '@/components/icons';
import { LinkRow, RowGroup } from '@/components/Rows';
import { Sheet } from '@/components/Sheet';
import { hasOtherParty } from '@/requests/OtherParty';
import { otherPartyName } from '@/requests/shownStatus';
import { BlockDialog } from './BlockDialog';
import { ReportDialog, reportLabel } from './ReportDialog';

interface MenuItem {
  icon: IconName;
  label: string;
  applies: boolean;
  onPress: () => void;
}

/** The actions that are seldom needed, behind one icon in the header. */
export function RequestMenu({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  // Each dialog keeps the request as it was when opened, since the class may change hands meanwhile.
  const [reported, setReported] = useState<RequestDetail>();
  const [blocked, setBlocked] = useState<RequestDetail>();
  const otherName = otherPartyName(request);

  const everyItem: MenuItem[] = [
    {
      icon: 'post',
      label: t('myRequests.postAgain'),
      applies: request.mine,
      onPress: () =>
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Post', params: { repeatId: request.id } })),
    },
    {
      icon: 'report',
      label: reportLabel(request),
      applies: hasOtherParty(request),
      onPress: () => setReported(request),
    },
    {
      icon: 'blocked',
      label: t('blocks.action', { name: otherName }),
      applies: otherName !== undefined,
      onPress: () => setBlocked(request),
    },
  ];
  const items = everyItem.filter(({ applies }) => applies);
  if (items.length === 0) return null;

  function choose({ onPress }: MenuItem) {
    setOpen(false);
    onPress();
  }

  return (
    <>
      <IconAction icon="more" ink="muted" label={t('request.more')} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t('request.more')} onDismiss={() => setOpen(false)}>
        <RowGroup>
          {items.map((item) => (
            <LinkRow key={item.label} icon={item.icon} label={item.label} onPress={() => choose(item)} />
          ))}
        </RowGroup>
      </Sheet>
      <ReportDialog
        request={reported ?? request}
        visible={reported !== undefined}
        onClose={() => setReported(undefined)}
      />
      {blocked && <BlockDialog request={blocked} onClose={() => setBlocked(undefined)} />}
    </>
  );
}
