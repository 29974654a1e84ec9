import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { API, requestPagePath } from '@releve/core';
import { useIsFetching, useMutation } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { getLinkingURL } from 'expo-linking';
import { createElement, use, useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { callApi } from '@/api/client';
import { failureText } from '@/api/failure';
import { queryClient } from '@/api/queryClient';
import { detailQuery } from '@/api/requests';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Loading } from '@/components/Loading';
import { bundledScreens } from './bundledScreens';

type Screens = typeof import('./deferredScreens');

/** Longer than the pause between one answer and the calls that it leads to. */
const QUIET_MS = 100;

const useDownload = create<{ screens?: Screens; hasFailed?: true }>(() => ({ screens: bundledScreens }));

function download() {
  import('./deferredScreens').then(
    (screens) => useDownload.setState({ screens }),
    () => useDownload.setState({ hasFailed: true }),
  );
}

/**
 * Fetches the missing screens now, so that they still open if the network drops.
 * A linked request goes first: the tabs under it ask for them once it is drawn.
 */
export function fetchAhead(isSignedIn: boolean) {
  if (bundledScreens) return;
  const id = getLinkingURL()?.match(`${requestPagePath('([^/?#]+)')}($|[?#])`)?.[1];
  // The request's screen shows a failure itself.
  if (isSignedIn && id) queryClient.query(detailQuery(id)).catch(() => undefined);
  else download();
}

function DownloadFailure() {
  const { t } = useTranslation();
  // Both are missing during profile setup, which comes before the navigator.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  // Only a new page helps: a browser remembers a failed import, and an upgrade renames the file.
  // Reloading with no network would replace the app with the browser's error page.
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => callApi(API.checkHealth, {}),
    onSuccess: () => reloadAppAsync(),
  });
  return (
    <EmptyView
      icon="offline"
      title={t('common.failures.screenMissing')}
      message={error ? failureText(error) : undefined}
    >
      <Button label={t('common.retry')} busy={isPending} onPress={() => mutate()} />
      {navigation && route?.name !== 'Tabs' && (
        <Button kind="text" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
    </EmptyView>
  );
}

function AwaitedScreen() {
  const hasFailed = useDownload(({ hasFailed }) => hasFailed);
  // This may lie under a linked request, which must not wait behind the download or the screens' first drawing.
  const isIdle = useIsFetching() === 0;
  useEffect(() => {
    if (!isIdle) return;
    const timer = setTimeout(download, QUIET_MS);
    return () => clearTimeout(timer);
  }, [isIdle]);
  return hasFailed ? <DownloadFailure /> : <Loading />;
}

/** One for each name, since a navigator remounts a screen whose component changes. */
const components: Partial<Record<keyof Screens, ComponentType>> = {};

/** A screen that the web fetches after its first one. */
export function deferred<Name extends keyof Screens>(name: Name) {
  components[name] ??= function Deferred(props) {
    const screen = useDownload(({ screens }) => screens?.[name]);
    return screen ? createElement(screen as ComponentType, props) : <AwaitedScreen />;
  };
  return components[name] as Screens[Name];
}
