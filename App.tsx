import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ErrorPage } from "./components/ErrorPage";
import { RootErrorBoundary } from "./components/RootErrorBoundary";
import { ThemeProvider } from "./components/ThemeProvider";
import { StoresContext, useDataStore } from "./hooks/useStores";
import { useToastTimer } from "./hooks/useToastTimer";
import { RootNavigator } from "./navigation/RootNavigator";
import type { AppServices } from "./services/AppServices";
import { createStores } from "./store/createStores";
import { startSync } from "./store/sync";

type Props = { services: AppServices };

const StartupGate = () => {
  const { status, loadData } = useDataStore((state) => state);
  useToastTimer();

  // The splash screen covers the loading state.
  if (status === "loading") return null;
  return status === "ready" ? (
    <RootNavigator />
  ) : (
    <ErrorPage reason={status} onRetry={loadData} />
  );
};

export const App = ({ services }: Props) => {
  const [stores] = useState(() => createStores(services));
  const status = useStore(stores.dataStore, (state) => state.status);
  const translator = useStore(
    stores.localizationStore,
    (state) => state.translator,
  );

  useEffect(() => {
    if (status === "loading") void stores.dataStore.getState().loadData();
    else stores.services.device.hideSplashScreen();
    return status === "ready" ? startSync(stores) : undefined;
  }, [status, stores]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoresContext value={stores}>
          <I18nextProvider i18n={translator}>
            <ThemeProvider>
              <RootErrorBoundary>
                <StartupGate />
              </RootErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
