import { NavigationContext } from '@react-navigation/native';
import { API } from '@releve/core';
import { useIsFetching, useMutation } from '@tanstack/react-query';
import { createElement, use, useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { callApi } from '@/api/client';
import { failureText } from '@/api/failure';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Loading } from '@/components/Loading';

type Screens = typeof import('./deferredScreens');

/** Longer than the pause between one answer and the calls that it leads to. */
const QUIET_MS = 100;

const useDownload = create<{ screens?: Screens; hasFailed?: true }>(() => ({}));

export function fetchDeferredScreens() {
  import('./deferredScreens').then(
    (screens) => useDownload.setState({ screens }),
    () => useDownload.setState({ hasFailed: true }),
  );
}

function DownloadFailure() {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  // Only a new page helps: a browser remembers a failed import, and an upgrade renames the file.
  // Reloading with no network would replace the app with the browser's error page.
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => callApi(API.checkHealth, {}),
    onSuccess: () => window.location.reload(),
  });
  return (
    <EmptyView
      icon="offline"
      title={t('common.failures.screenMissing')}
      message={error ? failureText(error) : undefined}
    >
      <Button label={t('common.retry')} busy={isPending} onPress={() => mutate()} />
      {navigation?.canGoBack() && (
        <Button kind="text" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
    </EmptyView>
  );
}

function AwaitedScreen() {
  const hasFailed = useDownload((download) => download.hasFailed);
  // This may lie under a linked request, which must not wait behind the download or the screens' first drawing.
  const isIdle = useIsFetching() === 0;
  useEffect(() => {
    if (!isIdle) return;
    const timer = setTimeout(fetchDeferredScreens, QUIET_MS);
    return () => clearTimeout(timer);
  }, [isIdle]);
  return hasFailed ? <DownloadFailure /> : <Loading />;
}

/** One for each name, since a navigator remounts a screen whose component changes. */
const components: Partial<Record<keyof Screens, ComponentType>> = {};

export const deferred = (name: keyof Screens) =>
  (components[name] ??= function Deferred(props) {
    const screen = useDownload(({ screens }) => screens?.[name]);
    return screen ? createElement(screen as ComponentType, props) : <AwaitedScreen />;
  });
