import {
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { type Overlay, OverlayContext } from "../../hooks/useOverlay";
import { Dialog } from "./Dialog";
import { OptionSheet } from "./OptionSheet";

type OpenOverlay = { title: string; element: ReactNode; cancel: () => void };

/**
 * Draws one dialog or option sheet over a root screen, and hides that screen from screen readers
 * meanwhile. Each screen has its own layer, because iOS draws a native modal above the root view.
 */
export const OverlayLayer = ({ children }: PropsWithChildren) => {
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay | null>(null);

  const overlay = useMemo((): Overlay => {
    const showOverlay = <Value,>(
      title: string,
      render: (onClose: (value: Value | null) => void) => ReactNode,
    ) =>
      new Promise<Value | null>((resolve) => {
        const handleClose = (value: Value | null): void => {
          setOpenOverlay(null);
          resolve(value);
        };
        Keyboard.dismiss();
        setOpenOverlay({
          title,
          element: render(handleClose),
          cancel: () => handleClose(null),
        });
      });

    return {
      showDialog: (request) =>
        showOverlay(request.title, (onClose) => (
          <Dialog {...request} onClose={onClose} />
        )),
      showOptions: (request) =>
        showOverlay(request.title, (onClose) => (
          <OptionSheet {...request} onClose={onClose} />
        )),
    };
  }, []);

  useAnnouncement(openOverlay?.title ?? null);
  useHardwareBack(openOverlay !== null, () => openOverlay?.cancel());

  return (
    <OverlayContext value={overlay}>
      <View
        aria-hidden={openOverlay !== null}
        collapsable={false}
        style={styles.screen}
      >
        {children}
      </View>
      {openOverlay && (
        <View
          key={openOverlay.title}
          accessibilityViewIsModal
          onAccessibilityEscape={openOverlay.cancel}
          style={StyleSheet.absoluteFill}
        >
          {openOverlay.element}
        </View>
      )}
    </OverlayContext>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1 } });
