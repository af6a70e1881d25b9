import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import {
  createShotForm,
  type ShotInput,
  type ShotValues,
} from "../../domain/forms/shotForm";
import { getRecordedDateTime, toRecordedTime } from "../../domain/timeZone";
import { useFormatters } from "../../hooks/useFormatters";
import { useActiveMedicine } from "../../hooks/useRoutine";
import { useDeviceStore, useStores } from "../../hooks/useStores";
import { selectNextSiteCode } from "../../store/selectors";
import type { Injection } from "../../types/records";

/** Prefilled from `original`, or for a new shot with now, the prescribed dose and the next site. */
export const useShotForm = (
  original: Injection | null,
): UseFormReturn<ShotInput, unknown, ShotValues> => {
  const stores = useStores();
  const { device } = stores.services;
  const { formatDecimalInput } = useFormatters();
  const { timeZone, decimalSeparator } = useDeviceStore(
    (state) => state.settings,
  );
  const medicine = useActiveMedicine();
  const [nextSite] = useState(() => selectNextSiteCode(stores));
  const [initialTime] = useState(
    () => original ?? toRecordedTime(device.getNow(), timeZone),
  );
  const dose = original ?? medicine;

  return useForm<ShotInput, unknown, ShotValues>({
    mode: "onChange",
    // The schema is built at each validation, so that the future limit uses the current time.
    resolver: (...resolverArguments) =>
      zodResolver(
        createShotForm({
          initialTime,
          now: device.getNow(),
          timeZone,
          deviceSeparator: decimalSeparator,
        }),
      )(...resolverArguments),
    defaultValues: {
      recordedTime: getRecordedDateTime(initialTime),
      doseAmount: dose ? formatDecimalInput(dose.doseAmount) : "",
      doseUnit: dose?.doseUnit,
      siteCode: original?.siteCode ?? nextSite ?? undefined,
      note: original?.note ?? "",
      updatesPrescribedDose: false,
      occurrenceDate: original?.occurrenceDate ?? null,
    },
  });
};
