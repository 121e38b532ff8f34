import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { watchConnection } from '@/services/connection';
import { followChosenLanguage } from '@/services/language';
import { keepListsGrowing } from '@/services/list-pace';
import { keepQueriesOnDevice } from '@/services/query-storage';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { loadFonts } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();
keepListsGrowing();

async function loadPreferences() {
  await usePreferences.persist.rehydrate();
  await followChosenLanguage();
}

async function loadAccount() {
  await useSession.persist.rehydrate();
  await keepQueriesOnDevice();
}

/** True once the first screen can be drawn in the right theme, language and font, for the right account. */
export function useStartUp() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadPreferences(), loadAccount(), loadFonts(), watchConnection()]).then(() =>
      setReady(true),
    );
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
