/** The colors of a vehicle drawing, and of the backdrop behind it. */
export const paintColors = {
  black: { paint: '#26282c', backdrop: '#6b7280' },
  gray: { paint: '#6d737c', backdrop: '#5d6b80' },
  silver: { paint: '#c3c8cf', backdrop: '#4a5d7a' },
  white: { paint: '#f4f5f7', backdrop: '#3f6a82' },
  blue: { paint: '#2f5fa8', backdrop: '#3a5a94' },
  red: { paint: '#b3202a', backdrop: '#963440' },
  green: { paint: '#35634a', backdrop: '#3f6457' },
  yellow: { paint: '#dba62f', backdrop: '#ad9049' },
  orange: { paint: '#dd6a1c', backdrop: '#a5653a' },
  brown: { paint: '#6b4631', backdrop: '#806650' },
  beige: { paint: '#d6c5a3', backdrop: '#7d705a' },
  purple: { paint: '#623f8f', backdrop: '#65518c' },
};
