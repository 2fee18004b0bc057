/** "2024 · 11 tracks · 44 min", with only the parts that are known. */
export function joinDetails(parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
