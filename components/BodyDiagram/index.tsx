import { useId } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";
import { SIZE } from "../../theme/metrics";
import type { SiteCode } from "../../types/records";
import { AppText } from "../AppText";
import {
  BODY_PATH,
  FADE_START_Y,
  HEAD,
  NAVEL,
  SIDE_LABEL,
  SITE_POSITIONS,
  VIEW_BOX,
} from "./geometry";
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
  const { colors } = useTheme();
  const gradientId = useId();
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
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={FADE_START_Y}
            x2={0}
            y2={VIEW_BOX.height}
          >
            <Stop offset={0} stopColor={colors.diagramFill} />
            <Stop offset={1} stopColor={colors.diagramFill} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Ellipse {...HEAD} fill={colors.diagramFill} />
        <Path d={BODY_PATH} fill={`url(#${gradientId})`} />
        <Circle {...NAVEL} fill={colors.outline} />
      </Svg>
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
