import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "../../../components/SwitchRow";
import { isSameDose } from "../../../domain/dose";
import { createDoseField } from "../../../domain/forms/fields";
import type { ShotInput } from "../../../domain/forms/shotForm";
import { useDeviceStore } from "../../../hooks/useStores";
import type { Dose } from "../../../types/records";

type Props = { prescribedDose: Dose };

/** Appears while the form holds a valid dose that differs from `prescribedDose`. */
export const PrescribedDoseSwitch = ({ prescribedDose }: Props) => {
  const { t } = useTranslation();
  const deviceSeparator = useDeviceStore(
    (state) => state.settings.decimalSeparator,
  );
  const {
    field: { value, onChange },
  } = useController<ShotInput, "updatesPrescribedDose">({
    name: "updatesPrescribedDose",
  });
  const [doseText, doseUnit] = useWatch<ShotInput, ["doseAmount", "doseUnit"]>({
    name: ["doseAmount", "doseUnit"],
  });

  const doseAmount = createDoseField(deviceSeparator).safeParse(doseText).data;
  if (
    doseAmount === undefined ||
    isSameDose({ doseAmount, doseUnit }, prescribedDose)
  )
    return null;
  return (
    <SwitchRow
      label={t("shot.saveAsPrescribed")}
      value={value}
      onChange={onChange}
    />
  );
};
