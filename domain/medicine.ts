import type { Medicine } from "../types/records";
import type { Timestamp } from "../types/time";
import type { MedicineValues } from "./forms/routineForms";

export const findActiveMedicine = (medicines: Medicine[]): Medicine | null =>
  medicines.find((medicine) => medicine.active) ?? null;

export const getMedicineName = (
  medicines: Medicine[],
  medicineId: string,
): string =>
  medicines.find((medicine) => medicine.id === medicineId)?.name ?? "";

export const requireActiveMedicine = (medicines: Medicine[]): Medicine => {
  const medicine = findActiveMedicine(medicines);
  if (medicine === null)
    throw new Error(`None of the ${medicines.length} medicines is active`);
  return medicine;
};

export const createMedicine = (
  values: MedicineValues,
  id: string,
  createdAt: Timestamp,
): Medicine => ({
  ...values,
  id,
  active: true,
  createdAt,
  updatedAt: createdAt,
});
