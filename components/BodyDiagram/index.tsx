import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { SIZE } from "../../theme/metrics";
import type { SiteCode } from "../../types/records";
import { AppText } from "../AppText";
import { NAVEL, SIDE_LABEL, SITE_POSITIONS, VIEW_BOX } from "./geometry";
import { Silhouette } from "./Silhouette";
import { SelectedSiteMarker, SiteMarker } from "./SiteMarker";

type Props = {
  height: number;
  siteCodes: readonly SiteCode[];
  checkedCodes?: SiteCode[];
  selectedCode?: SiteCode | null;
  lastCode?: SiteCode;
  onPressSite?: (code: SiteCode) => void;
};

/** A touch target stays on its own side of the midline, so that neighbours do not overlap. */
const getTouchBox = (code: SiteCode, scale: number) => {
  const { x, y } = SITE_POSITIONS[code];
  const size = SIZE.touchTarget;
  const midline = NAVEL.cx * scale;
  const centredLeft = x * scale - size / 2;
  const left =
    x < NAVEL.cx
      ? Math.min(centredLeft, midline - size)
      : Math.max(centredLeft, midline);
  return { left, top: y * scale - size / 2, width: size, height: size };
};

/** Hidden from screen readers: each screen names the same sites in text or controls beside it. */
export const BodyDiagram = ({
  height,
  siteCodes,
  checkedCodes = [],
  selectedCode,
  lastCode,
  onPressSite,
}: Props) => {
  const { t } = useTranslation();
  const scale = height / VIEW_BOX.height;
  const width = VIEW_BOX.width * scale;
  const labelBox = {
    top: SIDE_LABEL.top * scale,
    width: SIDE_LABEL.width * scale,
  };

  const getMarkerState = (code: SiteCode) => {
    if (checkedCodes.includes(code)) return "checked";
    return code === lastCode ? "last" : "available";
  };

  return (
    <View
      aria-hidden
      style={[styles.diagram, { width, height, direction: "ltr" }]}
    >
      <Silhouette width={width} height={height} />
      <AppText
        variant="gridLabel"
        color="secondaryText"
        isCentered
        style={[styles.overlay, labelBox, { left: 0 }]}
      >
        {t("sites.leftSide")}
      </AppText>
      <AppText
        variant="gridLabel"
        color="secondaryText"
        isCentered
        style={[styles.overlay, labelBox, { right: 0 }]}
      >
        {t("sites.rightSide")}
      </AppText>
      {siteCodes.map((code) => (
        <SiteMarker
          key={code}
          code={code}
          scale={scale}
          state={getMarkerState(code)}
        />
      ))}
      {selectedCode && <SelectedSiteMarker code={selectedCode} scale={scale} />}
      {onPressSite &&
        siteCodes.map((code) => (
          <Pressable
            key={code}
            testID={`diagram-${code}`}
            tabIndex={-1}
            onPress={() => onPressSite(code)}
            style={[styles.overlay, getTouchBox(code, scale)]}
          />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  diagram: { alignSelf: "center" },
  overlay: { position: "absolute" },
});
