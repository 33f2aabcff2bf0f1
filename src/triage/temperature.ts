const TYPED_TEMPERATURE = /^(\d{2})(?:\s*[.,°]\s*(\d{1,2})?)?\s*(?:°|degr[eé]s?)?\s*c?$/i;

export function isBodyTemperature(celsius: number): boolean {
  return celsius >= 30 && celsius <= 43;
}

/** Reads `38,1`, `38.1`, `38°5` or `38,5 °C`. Null if unreadable or outside 30–43. */
export function readTemperature(typed: string): number | null {
  // Phone keyboards offer the ordinal º beside the degree sign.
  const match = TYPED_TEMPERATURE.exec(typed.trim().replace('º', '°'));
  if (!match) return null;
  const celsius = Number(`${match[1]}.${match[2] ?? 0}`);
  return isBodyTemperature(celsius) ? celsius : null;
}

export function temperatureText(celsius: number): string {
  return `${String(celsius).replace('.', ',')}\u00a0°C`;
}
