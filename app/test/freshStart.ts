import '@/i18n/setup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { setOnline } from '@/stores/connection';
import { useLanguage } from '@/stores/language';
import { endSession } from '@/stores/session';
import { server } from './fakeServer';

configure({ asyncUtilTimeout: 20_000 });

// Left finite, the cache's clean-up timers would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => void act(notify));

// Every test starts as a fresh install, in English, beside a server that knows no route yet.
beforeEach(async () => {
  endSession();
  setOnline(true);
  useLanguage.setState({ locale: 'en', chosen: null });
  server.reset();
  await AsyncStorage.clear();
});

afterEach(() => expect(server.takeFaults()).toEqual([]));
