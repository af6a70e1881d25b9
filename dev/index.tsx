import { registerRootComponent } from "expo";
import Storage from "expo-sqlite/kv-store";
import type { ComponentType } from "react";
import { Platform } from "react-native";
import { App } from "../App";
import { createDeviceServices } from "../deviceServices";
import { createBrowserServices } from "./browser/browserServices";
import { PreviewFrame } from "./browser/PreviewFrame";
import { FakeBillingService } from "./fakes/FakeBillingService";

const createPhoneRoot = (): ComponentType => {
  const storage = {
    getItem: (key: string) => Storage.getItemSync(key),
    setItem: (key: string, value: string) => Storage.setItemSync(key, value),
  };
  const services = {
    ...createDeviceServices(),
    billing: new FakeBillingService(storage),
  };
  return function PhoneRoot() {
    return <App services={services} />;
  };
};

const createBrowserRoot = (): ComponentType => {
  const services = createBrowserServices();
  return function BrowserRoot() {
    return (
      <PreviewFrame>
        <App services={services} />
      </PreviewFrame>
    );
  };
};

registerRootComponent(
  Platform.OS === "web" ? createBrowserRoot() : createPhoneRoot(),
);
