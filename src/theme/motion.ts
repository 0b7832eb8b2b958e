export const motion = {
  pressedScale: 0.97,
  pressedOpacity: 0.75,
  disabledOpacity: 0.4,
  pressInMs: 90,
  pressOutMs: 160,
  pulseMs: 800,
  toastMs: 4000,
  undoToastMs: 8000,
} as const;
