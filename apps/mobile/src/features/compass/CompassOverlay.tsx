import type { OwnPlace } from "@rtgo/client";
import { arrowDeg, clockHour, compassPoint, guideTo, type LatLng } from "@rtgo/shared";
import Locate from "lucide-react-native/icons/locate";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import { useTranslation } from "react-i18next";
import { formatDistance } from "../../format";
import { useTheme } from "../../theme";
import { CompassPanel } from "./CompassPanel";
import { Dial, DialFace } from "./Dial";
import { Readout } from "./Readout";
import { useHeading } from "./use-heading";

export interface CompassTarget extends LatLng {
  name: string;
  /** Why the target may not be there. */
  warning?: string;
}

interface CompassOverlayProps {
  own: OwnPlace;
  target: CompassTarget;
  onClose(): void;
}

/** Points from the phone to a place. The live map shows it only to a player with access. */
export function CompassOverlay(props: CompassOverlayProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fix, denied } = props.own;
  if (fix) return <Guide {...props} fix={fix} />;

  const Icon = denied ? LocateOff : Locate;
  const dial = (
    <DialFace>
      <Icon size={40} color={colors.mutedText} />
    </DialFace>
  );
  return (
    <CompassPanel name={props.target.name} onClose={props.onClose} dial={dial}>
      <Readout color="secondaryText">
        {t(denied ? "compass.noPermission" : "compass.locating")}
      </Readout>
    </CompassPanel>
  );
}

function Guide(props: CompassOverlayProps & { fix: NonNullable<OwnPlace["fix"]> }) {
  const { target, onClose, fix, own } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const heading = useHeading(fix);
  const { distanceM, bearingDeg, arrived } = guideTo(fix, target);
  const degrees = Math.round(bearingDeg) % 360;
  const arrow = arrowDeg(bearingDeg, heading ?? 0);

  const dial = arrived ? (
    <DialFace>
      <MapPinCheck size={48} color={colors.successText} />
    </DialFace>
  ) : (
    <Dial
      arrowDeg={arrow}
      northDeg={-(heading ?? 0)}
      label={
        heading == null
          ? t("compass.northUpLabel", { degrees })
          : t("compass.arrowLabel", { hour: clockHour(arrow) })
      }
    />
  );

  return (
    <CompassPanel name={target.name} onClose={onClose} dial={dial}>
      {arrived ? (
        <Readout variant="heading" color="successText" aria-live="polite">
          {t("compass.here")}
        </Readout>
      ) : (
        <>
          <Readout variant="display">{formatDistance(distanceM)}</Readout>
          <Readout color="secondaryText">
            {t("compass.bearing", {
              degrees,
              point: t(`compass.points.${compassPoint(bearingDeg)}`),
            })}
          </Readout>
        </>
      )}
      {heading === null && !arrived && (
        <>
          <Readout variant="secondary" bold color="warningText">
            {t("compass.noSensor")}
          </Readout>
          <Readout variant="caption" color="mutedText">
            {t("compass.noSensorHint")}
          </Readout>
        </>
      )}
      {target.warning ? (
        <Readout variant="secondary" bold color="warningText">
          {target.warning}
        </Readout>
      ) : null}
      {own.old && (
        <Readout variant="secondary" color="warningText">
          {t("compass.oldFix")}
        </Readout>
      )}
    </CompassPanel>
  );
}
