import { KG_PER_LB } from "../constants/units";
import type { WeightUnit } from "../types/preferences";

export const toKilograms = (value: number, unit: WeightUnit): number =>
  unit === "lb" ? value * KG_PER_LB : value;

export const fromKilograms = (valueKg: number, unit: WeightUnit): number =>
  unit === "lb" ? valueKg / KG_PER_LB : valueKg;

/** Converts to `unit` and rounds half up. */
export const roundWeight = (
  valueKg: number,
  unit: WeightUnit,
  decimalCount = 1,
): number => {
  const factor = 10 ** decimalCount;
  // toFixed(6) removes the binary error that would round a value such as 150.35 lb down.
  return (
    Math.round(Number((fromKilograms(valueKg, unit) * factor).toFixed(6))) /
    factor
  );
};

/** Subtracts the displayed values, so that the change agrees with the two numbers on screen. */
export const computeWeightChange = (
  startKg: number,
  endKg: number,
  unit: WeightUnit,
): number =>
  Number((roundWeight(endKg, unit) - roundWeight(startKg, unit)).toFixed(1));
