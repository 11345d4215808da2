const LOWEST_HEALTHY_BMI = 18.5;

export function bmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}

/** Without a height there is no BMI, and so no floor. */
export function lowestHealthyWeightKg(heightCm: number | null): number {
  return heightCm === null ? 0 : LOWEST_HEALTHY_BMI * (heightCm / 100) ** 2;
}
