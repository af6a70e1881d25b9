import type { Dose } from "../types/records";

export const isSameDose = (first: Dose, second: Dose): boolean =>
  first.doseAmount === second.doseAmount && first.doseUnit === second.doseUnit;
