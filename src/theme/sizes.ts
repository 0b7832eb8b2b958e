export const sizes = {
  control: 52,
  touchTarget: 44,
  tabBar: 64,
  dialogWidth: 560,
  formWidth: 600,
  contentWidth: 1120,
  tabletBreakpoint: 768,
  wideTabletBreakpoint: 1000,
} as const;

export const iconSizes = { small: 16, medium: 20, large: 24, huge: 28 } as const;
