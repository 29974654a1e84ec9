import { canWithdraw, hasStarted, type RequestDetail } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalCodeOf } from '@/api/failure';
import { detailQuery, useRequestAction, type RequestAction } from '@/api/requests';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FailureBanner } from '@/components/FailureBanner';
import { MainButton } from '@/components/MainButton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useNow } from '@/stores/clock';
import { outcomeOf } from './outcome';
import { canChange, isReleaseAsked, otherPartyName, shownStatusOf } from './shownStatus';

interface Question {
  action: Exclude<RequestAction, 'claim'>;
  /** The request as it was when the button was tapped. */
  asked: RequestDetail;
}

const AskContext = createContext<(question: Question) => void>(() => {
  throw new Error('This action needs an UndoDialogHost around it.');
});

const isCoverToCome = (request: RequestDetail, now: Date) =>
  shownStatusOf(request, now) === 'myCover' && !hasStarted(request, now);

const STILL_APPLIES: Record<Question['action'], (request: RequestDetail, now: Date) => boolean> = {
  cancel: canChange,
  withdraw: isCoverToCome,
  askRelease: (request, now) => isCoverToCome(request, now) && !isReleaseAsked(request, now),
  reopen: isReleaseAsked,
};

function UndoButton(question: Question) {
  const { t } = useTranslation();
  const ask = use(AskContext);
  return (
    <Button
      kind="text"
      tone="muted"
      label={t(`request.${question.action}.action`)}
      onPress={() => ask(question)}
    />
  );
}

export function CancelAction({ request }: { request: RequestDetail }) {
  return canChange(request, useNow()) && <UndoButton action="cancel" asked={request} />;
}

export function WithdrawAction({ request }: { request: RequestDetail }) {
  const now = useNow();
  if (!isCoverToCome(request, now)) return null;
  if (canWithdraw(request, now)) return <UndoButton action="withdraw" asked={request} />;
  return !isReleaseAsked(request, now) && <UndoButton action="askRelease" asked={request} />;
}

export function ReopenAction({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const ask = use(AskContext);
  return (
    <MainButton
      label={t('request.reopen.action')}
      onPress={() => ask({ action: 'reopen', asked: request })}
    />
  );
}

/** Follows the request while the question is open, and says so when what was asked about changes. */
function UndoDialog({ action, asked, onClose }: Question & { onClose: () => void }) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: fetched } = useQuery(detailQuery(asked.id));
  const request = fetched && fetched.version > asked.version ? fetched : asked;
  const undoing = useRequestAction(action);
  const name = otherPartyName(request);
  const cover = request.substitute ? 'covered' : 'open';

  function whyNoLonger() {
    if (undoing.isPending) return undefined;
    if (!STILL_APPLIES[action](request, now))
      return hasStarted(request, now) ? t('request.outcome.started') : outcomeOf(request, now).title;
    if (action === 'withdraw' && !canWithdraw(request, now)) return t('request.withdraw.tooLate', { name });
  }

  const reason = whyNoLonger();
  const hasChangedHands = action === 'cancel' && request.coveredAt !== asked.coveredAt;
  const change = reason ?? (hasChangedHands ? t(`request.cancel.now.${cover}`, { name }) : undefined);
  useAnnouncement(change);

  const isFailureExplained = reason ?? (change && refusalCodeOf(undoing.error) === 'outdated');
  const question = {
    message:
      action === 'cancel' ? t(`request.cancel.${cover}`, { name }) : t(`request.${action}.message`, { name }),
    confirm: {
      label: t(`request.${action}.confirm`),
      tone: action === 'reopen' ? 'accent' : 'danger',
      busy: undoing.isPending,
      onPress: () => undoing.mutate(request, { onSuccess: onClose }),
    },
    cancelLabel: t(`request.${action}.keep`),
  } as const;

  return (
    <Dialog
      visible
      title={t(`request.${action}.title`)}
      {...(reason ? { cancelLabel: t('common.close') } : question)}
      onDismiss={onClose}
    >
      {change !== undefined && <Banner tone="warning" message={change} />}
      {!isFailureExplained && <FailureBanner error={undoing.error} />}
    </Dialog>
  );
}

/** Holds the dialog for a whole screen, since the row that opened it may leave the list meanwhile. */
export function UndoDialogHost({ children }: { children: ReactNode }) {
  const [question, setQuestion] = useState<Question | null>(null);
  return (
    <AskContext value={setQuestion}>
      {children}
      {question && <UndoDialog {...question} onClose={() => setQuestion(null)} />}
    </AskContext>
  );
}
